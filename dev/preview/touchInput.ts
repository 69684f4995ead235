export const installTouchInput = (): void => undefined;
