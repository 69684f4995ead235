/** URL parameters that select the stand-ins' state. The first value is the default. */
export const PREVIEW_OPTIONS = {
  tier: ['free', 'standard', 'pro'],
  billing: ['success', 'cancelled', 'slow', 'unreachable', 'pending'],
  microphone: ['granted', 'denied', 'ask'],
  offline: ['0', '1'],
  attemptCount: ['0', '60', '5000'],
} as const;

type PreviewOptionName = keyof typeof PREVIEW_OPTIONS;

export const getPreviewOption = <Name extends PreviewOptionName>(
  name: Name,
): (typeof PREVIEW_OPTIONS)[Name][number] => {
  const value = new URLSearchParams(location.search).get(name);
  return (
    PREVIEW_OPTIONS[name].find(option => option === value) ??
    PREVIEW_OPTIONS[name][0]
  );
};

/** Accepts any count, not only those that the panel lists. */
export const getPreviewAttemptCount = (): number =>
  Number(new URLSearchParams(location.search).get('attemptCount')) || 0;
