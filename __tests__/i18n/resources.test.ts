import { RESOURCES } from '@/i18n/resources';
import { LANGUAGES } from '@/types/settings';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const flattenTexts = (node, prefix = '') =>
  typeof node === 'string'
    ? { [prefix]: node }
    : Object.assign(
        {},
        ...Object.entries(node).map(([key, child]) =>
          flattenTexts(child, prefix ? `${prefix}.${key}` : key),
        ),
      );

/** A singular form may spell out its count, as in "Missed once". */
const listPlaceholders = (text, key) =>
  [...new Set(text.match(/\{\{.*?\}\}/g))]
    .filter(
      placeholder => !(key.endsWith('_one') && placeholder === '{{count}}'),
    )
    .sort();

const ENGLISH_TEXTS = flattenTexts(RESOURCES.en);

/** The English keys, with each plural in the forms that `language` has. */
const listExpectedKeys = language => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(ENGLISH_TEXTS).flatMap(key =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)].sort();
};

describe.each(LANGUAGES)('%s', language => {
  const texts = flattenTexts(RESOURCES[language]);

  it('has every key and plural form', () => {
    expect(Object.keys(texts).sort()).toEqual(listExpectedKeys(language));
  });

  it('uses the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(key => {
      const englishText =
        ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
      return (
        String(listPlaceholders(texts[key], key)) !==
        String(listPlaceholders(englishText, key))
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it('has no empty text', () => {
    expect(Object.keys(texts).filter(key => !texts[key].trim())).toEqual([]);
  });
});
