export const scenes = [
  { name: 'settings', open: ({ t, tap }) => tap(t('tabs.Settings'), 'tab') },
];
