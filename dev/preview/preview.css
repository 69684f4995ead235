@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  flex-direction: column;
}

/* Phones overlay their scroll indicators. */
* {
  scrollbar-width: none;
}

.workbench {
  display: flex;
  height: 100%;
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  background: #2b292f;
  color: #f6f3ee;
  font: 14px/1.5 Inter-Regular;
}
.workbench iframe {
  flex: none;
  max-height: calc(100% - 20px);
  border: 10px solid #000;
  border-radius: 32px;
}
.workbench aside {
  display: grid;
  width: 240px;
  gap: 12px;
}
.workbench h1 {
  margin: 0;
  font: 24px Inter-Bold;
}
.workbench label {
  display: flex;
  justify-content: space-between;
}
.workbench select {
  width: 120px;
}
