import { createI18n } from '@/i18n/createI18n';

it.each(['{{count}}', '$t(back)', '$& <b>'])(
  'interpolates the title %s as text',
  title => {
    const i18n = createI18n('en');
    i18n.addResource(
      'en',
      'common',
      'example',
      '{{title}} has {{count}} notes',
    );

    expect(i18n.t('example', { title, count: 8 })).toBe(`${title} has 8 notes`);
  },
);
