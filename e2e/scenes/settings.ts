/** Opens Settings, then taps the rows whose titles have the translation `keys`. */
const openSettings =
  (...keys) =>
  async ({ t, tap }) => {
    await tap(t('tabs.Settings'), 'tab');
    for (const key of keys) {
      await tap(t(`settings:${key}`));
    }
  };

export const scenes = [
  { name: 'settings', open: openSettings() },
  {
    name: 'settings-end',
    open: async context => {
      await openSettings()(context);
      await context.page
        .getByText(context.t('settings:about.title'))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-instrument', open: openSettings('instrument') },
  { name: 'settings-language', open: openSettings('language') },
  { name: 'fingering-chart', open: openSettings('chart.title') },
  {
    name: 'fingering-chart-alternate',
    query: 'attemptCount=60',
    open: async context => {
      await openSettings('chart.title')(context);
      await context.tap('C♯5');
      await context.tap(/3/, 'switch');
    },
  },
  { name: 'about', open: openSettings('about.title') },
  { name: 'licenses', open: openSettings('about.title', 'about.licenses') },
  {
    name: 'licenses-text',
    open: async context => {
      await openSettings('about.title', 'about.licenses')(context);
      await context.tap('Bravura');
    },
  },
  {
    name: 'introduction-last-step',
    open: async ({ t, tap }) => {
      await tap(t('settings:introduction.next'));
      await tap(t('settings:introduction.next'));
    },
  },
];
