/** 200 ms of silence and four count-in clicks precede the first measured click. */
const FIRST_CLICK_MS = 3200;
const CLICK_INTERVAL_MS = 750;

export const STEADY_OFFSETS_MS = [
  205, 170, 190, 160, 185, 215, 175, 150, 180, 195, 165, 180,
];

/** Touches `pad` after each click, with a timestamp exactly `offsetsMs[index]` after it. */
export const tapClicks = async (page, audio, pad, offsetsMs) => {
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await pad.boundingBox();
  const touchPoint = { x: x + width / 2, y: y + height / 3 };

  for (const [clickIndex, offsetMs] of offsetsMs.entries()) {
    const audioStartEpochMs = await audio.evaluate(
      element => Date.now() - element.currentTime * 1000,
    );
    const tapEpochMs =
      audioStartEpochMs +
      FIRST_CLICK_MS +
      clickIndex * CLICK_INTERVAL_MS +
      offsetMs;
    await page.waitForTimeout(Math.max(0, tapEpochMs - Date.now()));
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [touchPoint],
      timestamp: tapEpochMs / 1000,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
};
