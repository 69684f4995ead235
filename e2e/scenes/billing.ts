const tapLibraryAction =
  actionKey =>
  ({ t, tap }) =>
    tap(t(`library:actions.${actionKey}`));

const openProPaywall = tapLibraryAction('newLibrary');

const openSongPaywall = async ({ page, t, tap }) => {
  await tap(t('catalog:libraries.minor-scales'));
  await tap(t('catalog:songs.naturalMinor', { tonic: 'A' }));
  await page.getByRole('link', { name: t('billing:terms.link') }).waitFor();
};

const buyTrial = async context => {
  await openSongPaywall(context);
  await context.tap(context.t('billing:startTrial', { count: 7 }));
};

const openLegalDocument = document => async context => {
  await openProPaywall(context);
  await context.tap(context.t(`billing:${document}.link`), 'link');
};

const showPurchasesSection = async ({ page, t, tap }) => {
  await tap(t('tabs.Settings'), 'tab');
  await page
    .getByRole('button', { name: t('billing:restorePurchases') })
    .scrollIntoViewIfNeeded();
};

export const scenes = [
  { name: 'paywall', open: openSongPaywall },
  { name: 'paywall-pro', open: openProPaywall },
  { name: 'paywall-import', open: tapLibraryAction('import') },
  { name: 'paywall-loading', query: 'billing=slow', open: openSongPaywall },
  { name: 'paywall-buying', query: 'billing=slow', open: buyTrial },
  { name: 'paywall-cancelled', query: 'billing=cancelled', open: buyTrial },
  { name: 'paywall-pending', query: 'billing=pending', open: buyTrial },
  { name: 'paywall-purchased', open: buyTrial },
  { name: 'paywall-offline', query: 'offline=1', open: openSongPaywall },
  { name: 'paywall-upgrade', query: 'tier=standard', open: openProPaywall },
  {
    name: 'paywall-cancel-yearly',
    query: 'tier=standard',
    open: async context => {
      await openProPaywall(context);
      await context.tap(context.t('billing:upgrade'));
    },
  },
  {
    name: 'paywall-owned',
    query: 'tier=pro',
    open: async context => {
      await showPurchasesSection(context);
      await context.tap(context.t('billing:plan'));
    },
  },
  { name: 'legal-terms', open: openLegalDocument('terms') },
  { name: 'legal-privacy', open: openLegalDocument('privacy') },
  { name: 'purchases', query: 'tier=standard', open: showPurchasesSection },
];
