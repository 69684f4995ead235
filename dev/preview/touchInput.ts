/**
 * Gives the app the touch events of a phone: `timestamp` on the event, and in
 * `touches` an array of every finger that is down. The J, K and L keys and the
 * mouse act as further fingers.
 */

type Finger = { pageX: number; pageY: number };

const TOUCH_EVENT_TYPES = [
  'touchstart',
  'touchmove',
  'touchend',
  'touchcancel',
];

const VALVE_NUMBERS_BY_KEY_CODE: Record<string, number> = {
  KeyJ: 1,
  KeyK: 2,
  KeyL: 3,
};

const MOUSE_FINGER_ID = 'mouse';

/** Keyed by `KeyboardEvent.code` or `MOUSE_FINGER_ID`. */
const emulatedFingers = new Map<string, Finger>();
let screenFingers: Touch[] = [];
let touchedControl: Element | null = null;

/** Screens lower in the navigation stack stay in the document, without a layout box. */
const findVisibleElement = (testId: string): Element | undefined =>
  [...document.querySelectorAll(`[data-testid="${testId}"]`)].find(
    element => element.getClientRects().length > 0,
  );

const addPhoneProperties = (event: Event, timestamp: number): Event =>
  Object.defineProperties(event, {
    timestamp: { value: timestamp },
    touches: { value: [...screenFingers, ...emulatedFingers.values()] },
  });

/** Always a `touchmove`, since the app reads only `touches` and `timestamp`. */
const dispatchEmulatedTouch = (timestamp: number): void => {
  const event = new CustomEvent('touchmove', { bubbles: true });
  findVisibleElement('valve-surface')?.dispatchEvent(
    addPhoneProperties(event, timestamp),
  );
};

const moveFinger = (fingerId: string, finger: Finger, source: Event): void => {
  emulatedFingers.set(fingerId, finger);
  dispatchEmulatedTouch(source.timeStamp);
};

const liftFinger = (fingerId: string, source: Event): void => {
  if (emulatedFingers.delete(fingerId)) {
    dispatchEmulatedTouch(source.timeStamp);
  }
};

const handleKeyDown = (event: KeyboardEvent): void => {
  const valveNumber = VALVE_NUMBERS_BY_KEY_CODE[event.code];
  const valve = valveNumber && findVisibleElement(`valve-${valveNumber}`);
  if (valve) {
    const { left, top, width, height } = valve.getBoundingClientRect();
    const center = { pageX: left + width / 2, pageY: top + height / 2 };
    moveFinger(event.code, center, event);
  }
};

const handlePointer = (event: PointerEvent): void => {
  if (event.pointerType !== 'mouse') {
    return;
  }
  if (event.buttons === 0) {
    liftFinger(MOUSE_FINGER_ID, event);
  } else {
    const { pageX, pageY } = event;
    moveFinger(MOUSE_FINGER_ID, { pageX, pageY }, event);
  }
};

const handleScreenTouch = (event: Event): void => {
  if (event instanceof TouchEvent) {
    screenFingers = Array.from(event.touches);
    addPhoneProperties(event, event.timeStamp);
  }
};

/** React listens below `body`; react-native-web's responder system, above it, tracks the mouse itself. */
const stopEmulatedTouch = (event: Event): void => {
  if (event instanceof CustomEvent) {
    event.stopPropagation();
  }
};

const findControl = ({ target }: Event): Element | null =>
  target instanceof Element ? target.closest('[role], input') : null;

/** A browser sends a tap's click to whatever is at that point by then, such as a sheet that the tap opened. */
const stopMisdirectedClick = (event: PointerEvent): void => {
  if (event.pointerType === 'touch' && findControl(event) !== touchedControl) {
    event.stopPropagation();
  }
};

export const installTouchInput = (): void => {
  // A pinch zoom would cancel the touches. Scroll views keep their own panning.
  document.body.style.touchAction = 'none';
  document.body.addEventListener('touchmove', stopEmulatedTouch);

  const options = { capture: true };
  for (const type of TOUCH_EVENT_TYPES) {
    window.addEventListener(type, handleScreenTouch, options);
  }
  window.addEventListener('pointerdown', handlePointer, options);
  window.addEventListener('pointermove', handlePointer, options);
  window.addEventListener('pointerup', handlePointer, options);
  window.addEventListener(
    'pointerdown',
    event => {
      touchedControl = findControl(event);
    },
    options,
  );
  window.addEventListener('click', stopMisdirectedClick, options);
  window.addEventListener('keydown', handleKeyDown);
  window.addEventListener('keyup', event => liftFinger(event.code, event));
  window.addEventListener('blur', event =>
    [...emulatedFingers.keys()].forEach(id => liftFinger(id, event)),
  );
};
