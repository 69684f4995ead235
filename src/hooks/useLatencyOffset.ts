import { useSettings } from '@/store/SettingsContext';

type LatencyOffset = {
  /** How much later than the player reports it the sound reaches the listener. */
  offsetMs: number;
  setOffsetMs: (offsetMs: number) => void;
};

/** The calibrated offset of the selected audio route. */
export const useLatencyOffset = (): LatencyOffset => {
  const { settings, updateSettings } = useSettings();
  const { audioRoute, latencyOffsetsMs } = settings;
  return {
    offsetMs: latencyOffsetsMs[audioRoute],
    setOffsetMs: offsetMs =>
      updateSettings({
        latencyOffsetsMs: { ...latencyOffsetsMs, [audioRoute]: offsetMs },
      }),
  };
};
