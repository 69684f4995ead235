/** Lets pending touches and renders run before long work continues. */
export const yieldToUi = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));
