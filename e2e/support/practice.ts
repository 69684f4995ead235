const BEAT_MS = 60_000 / 90;
/** The highlight is observed after the note starts, so presses lead it by this much. */
const RENDER_LAG_MS = 80;

/** The fingering of each beat of the built-in D major scale, a measure a line. */
export const D_MAJOR_BEATS = `
  13 12 2 0
  12 2 12 1
  1 12 2 12
  0 2 12 13
  13 2 12 1
  1 12 2 13
  12 12 123 123
  13 13 13 13`
  .trim()
  .split(/\s+/);

/** Starts on the Library list. The note-name style is letters in every language. */
export const openDMajor = async ({ page, t, tap }) => {
  await tap(t('catalog:libraries.major-scales'));
  await tap(t('catalog:songs.major', { tonic: 'D' }));
  await page.getByTestId('staff').waitFor();
};

/** Real multi-touch input. A finger's id is its valve number. */
export const createFingers = async page => {
  const client = await page.context().newCDPSession(page);
  const points = new Map();
  const dispatchTouch = (type, touchPoints, epochMs) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: epochMs / 1000,
    });

  const putDown = (id, position, epochMs = Date.now()) => {
    const type = points.has(id) ? 'touchMove' : 'touchStart';
    points.set(id, { id, ...position });
    return dispatchTouch(type, [...points.values()], epochMs);
  };
  const lift = (id, epochMs = Date.now()) => {
    const point = points.get(id);
    points.delete(id);
    return dispatchTouch('touchEnd', [point], epochMs);
  };

  const valveCenters = new Map();
  const getValveCenter = async valveNumber => {
    if (!valveCenters.has(valveNumber)) {
      const valve = page.getByTestId(`valve-${valveNumber}`).last();
      const { x, y, width, height } = await valve.boundingBox();
      valveCenters.set(valveNumber, { x: x + width / 2, y: y + height / 2 });
    }
    return valveCenters.get(valveNumber);
  };

  /** Holds exactly the valves of `digits`. Dispatch is not awaited between fingers. */
  const holdValves = async (digits, epochMs = Date.now()) => {
    const dispatches = [];
    for (const valveNumber of [1, 2, 3]) {
      const center = await getValveCenter(valveNumber);
      const isHeld = digits.includes(valveNumber);
      if (isHeld && !points.has(valveNumber)) {
        dispatches.push(putDown(valveNumber, center, epochMs));
      } else if (!isHeld && points.has(valveNumber)) {
        dispatches.push(lift(valveNumber, epochMs));
      }
    }
    await Promise.all(dispatches);
  };

  return { putDown, lift, getValveCenter, holdValves };
};

/** Resolves with the epoch time at which the count-in disappears, measured in the page. */
const waitForFirstNote = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        let hasCountedIn = false;
        const observer = new MutationObserver(() => {
          const isCountingIn = !!document.querySelector('[role="timer"]');
          if (hasCountedIn && !isCountingIn) {
            observer.disconnect();
            resolve(Date.now());
          }
          hasCountedIn = isCountingIn;
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
  );

/**
 * Presses Play and holds one entry of `beats` a beat, at 90 BPM. Every event
 * carries its intended timestamp, so a slow machine changes no result.
 */
export const playBeats = async (page, playLabel, beats, delayMs = 0) => {
  const fingers = await createFingers(page);
  const firstNote = waitForFirstNote(page);
  await page.getByRole('button', { name: playLabel, exact: true }).tap();
  await fingers.holdValves('0');
  const startMs = (await firstNote) - RENDER_LAG_MS + delayMs;
  for (const [index, digits] of beats.entries()) {
    const epochMs = startMs + index * BEAT_MS;
    await new Promise(resolve => setTimeout(resolve, epochMs - Date.now()));
    await fingers.holdValves(digits, epochMs);
  }
  return fingers;
};
