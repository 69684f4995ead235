import { startAudio } from '../support/audio';
import { STEADY_OFFSETS_MS, tapClicks } from '../support/calibration';

const ERRATIC_OFFSETS_MS = [0, 300, 90, 410, -80, 200, 20, 350, 150, 260];

const openCalibration = async ({ t, tap }) => {
  await tap(t('tabs.Settings'), 'tab');
  await tap(t('settings:calibration'));
};

/** Returns the audio element, which is still playing. */
const startTapping = async (context, offsetsMs) => {
  const { page, t, tap } = context;
  await openCalibration(context);
  await tap(t('calibration:route.headphones'), 'radio');
  const audio = await startAudio(
    page,
    page.getByRole('button', { name: t('calibration:start'), exact: true }),
  );
  const pad = page.getByLabel(t('calibration:tapPad'));
  await tapClicks(page, audio, pad, offsetsMs);
  return audio;
};

export const scenes = [
  { name: 'calibration-ready', open: openCalibration },
  {
    name: 'calibration-running',
    open: context => startTapping(context, STEADY_OFFSETS_MS.slice(0, 2)),
  },
  {
    name: 'calibration-measured',
    open: async context => {
      const { page, t } = context;
      await startTapping(context, STEADY_OFFSETS_MS);
      await page.getByText(t('calibration:saved.headphones')).waitFor();
    },
  },
  {
    name: 'calibration-erratic',
    open: async context => {
      const { page, t } = context;
      await startTapping(context, ERRATIC_OFFSETS_MS);
      await page.getByText(t('calibration:problem.erratic.title')).waitFor();
    },
  },
  {
    name: 'calibration-interrupted',
    open: async context => {
      const { page, t } = context;
      const audio = await startTapping(context, []);
      await audio.evaluate(element => element.pause());
      await page
        .getByText(t('calibration:problem.interrupted.title'))
        .waitFor();
    },
  },
];
