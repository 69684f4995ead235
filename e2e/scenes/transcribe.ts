import { synthesizeTones } from '../../dev/synthesizeTones';
import {
  openTranscribe,
  recordSamples,
  synthesizeMelody,
} from '../support/transcribe';

const SILENCE = new Int16Array(1);

const synthesizeNote = () =>
  synthesizeTones([{ midi: 65, startMs: 0, durationMs: 8000 }]);

const waitForText = ({ page, t }, key) =>
  page.getByText(t(`transcribe:${key}`)).waitFor();

const waitForSeconds = ({ page }, seconds) =>
  page.getByRole('timer').getByText(`0:0${seconds}`).waitFor();

const recordMelody = async driver => {
  await recordSamples(driver, synthesizeMelody({ lastNoteMs: 6000 }));
  await waitForSeconds(driver, 5);
};

const reviewNote = async driver => {
  await recordSamples(driver, synthesizeNote());
  await waitForSeconds(driver, 1);
  await driver.tap(driver.t('transcribe:live.stop'));
};

const createScene = (name, reachState, microphone = 'granted') => ({
  name: `transcribe-${name}`,
  query: `tier=pro&microphone=${microphone}`,
  open: async driver => {
    await openTranscribe(driver);
    await reachState(driver);
  },
});

export const scenes = [
  createScene(
    'asking',
    driver => waitForText(driver, 'permission.askingTitle'),
    'ask',
  ),
  createScene(
    'denied',
    driver => waitForText(driver, 'permission.deniedTitle'),
    'denied',
  ),
  createScene('setup', driver => waitForText(driver, 'setup.start')),
  createScene('key', ({ t, tap }) => tap(t('music:key.major', { tonic: 'C' }))),
  createScene('count-in', async driver => {
    await recordSamples(driver, SILENCE);
    await waitForText(driver, 'live.countIn');
  }),
  createScene('recording', recordMelody),
  createScene('too-loud', async driver => {
    await recordSamples(driver, synthesizeNote(), 10);
    await waitForText(driver, 'live.tooLoud');
  }),
  createScene('nothing-heard', async driver => {
    await recordSamples(driver, SILENCE);
    await driver.tap(driver.t('transcribe:live.stop'));
  }),
  createScene('unavailable', async driver => {
    await driver.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotReadableError'));
    });
    await driver.tap(driver.t('transcribe:setup.start'));
    await waitForText(driver, 'unavailable.title');
  }),
  createScene('review', async driver => {
    await recordMelody(driver);
    await driver.tap(driver.t('transcribe:live.stop'));
    await driver.page.getByTestId('staff').getByRole('button').nth(2).tap();
  }),
  createScene('interrupted', async driver => {
    await recordMelody(driver);
    await driver.page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await waitForText(driver, 'review.interrupted');
  }),
  createScene('save', async driver => {
    await reviewNote(driver);
    await driver.tap(driver.t('transcribe:review.save'));
  }),
  createScene('discard', async driver => {
    await reviewNote(driver);
    await driver.tap(driver.t('transcribe:review.recordAgain'));
  }),
];
