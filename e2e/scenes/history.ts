const openProgress = ({ t, tap }) => tap(t('tabs.Progress'), 'tab');

/** The sample history plays the first scale most. */
const openSongStats = async ({ t, tap }) => {
  await tap(t('catalog:libraries.major-scales'));
  const title = t('music:key.major', { tonic: 'C' });
  await tap(t('library:actionsFor', { name: title }));
  await tap(t('library:actions.stats'));
};

const openAttemptChart = async context => {
  await openSongStats(context);
  await context.page.getByRole('slider').waitFor();
};

const openTrend = (period, metric) => async context => {
  const { page, t, tap } = context;
  await openProgress(context);
  await tap(t(`progress:trend.periods.${period}`), 'radio');
  await tap(t(`progress:trend.metrics.${metric}`), 'radio');
  await page.getByRole('slider').waitFor();
};

const scrollProgressTo = key => async context => {
  await openProgress(context);
  await context.page
    .getByRole('heading', { name: context.t(key) })
    .evaluate(element => element.scrollIntoView());
};

const pickBackupFile = async ({ page, t, tap }, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('backup:open.title'));
  await (await fileChooser).setFiles(file);
};

export const scenes = [
  { name: 'progress-empty', open: openProgress },
  {
    name: 'progress-one-attempt',
    query: 'attemptCount=1',
    open: openTrend('day', 'accuracy'),
  },
  {
    name: 'progress-days',
    query: 'attemptCount=60',
    open: openTrend('day', 'accuracy'),
  },
  {
    name: 'progress-weeks',
    query: 'attemptCount=300',
    open: openTrend('week', 'minutes'),
  },
  {
    name: 'progress-months',
    query: 'attemptCount=5000',
    open: openTrend('month', 'attempts'),
  },
  {
    name: 'progress-weakest-changes',
    query: 'attemptCount=60',
    open: scrollProgressTo('progress:weakest.title'),
  },
  {
    name: 'progress-badges',
    query: 'attemptCount=60',
    open: scrollProgressTo('progress:badgeGrid.title'),
  },
  {
    name: 'stats-empty',
    open: async context => {
      await openSongStats(context);
      await context.page
        .getByText(context.t('progress:stats.emptyTitle'))
        .waitFor();
    },
  },
  {
    name: 'stats-one-attempt',
    query: 'attemptCount=1',
    open: openAttemptChart,
  },
  { name: 'stats-full', query: 'attemptCount=60', open: openAttemptChart },
  {
    name: 'stats-long-history',
    query: 'attemptCount=5000',
    open: openAttemptChart,
  },
  {
    name: 'backup-confirmation',
    query: 'attemptCount=60',
    open: async context => {
      const { page, t, tap } = context;
      await tap(t('tabs.Settings'), 'tab');
      const download = page.waitForEvent('download');
      await tap(t('backup:backUp.hint'));
      await pickBackupFile(context, await (await download).path());
      await page.getByText(t('backup:restore.question')).waitFor();
    },
  },
  {
    name: 'backup-refused',
    open: async context => {
      const { page, t, tap } = context;
      await tap(t('tabs.Settings'), 'tab');
      await pickBackupFile(context, {
        name: 'notes.json',
        mimeType: 'application/json',
        buffer: Buffer.from('{}'),
      });
      await page.getByText(t('backup:problems.notBackup')).waitFor();
    },
  },
];
