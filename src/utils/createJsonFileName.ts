/** At four bytes a code point, the name stays under the 255-byte limit of file systems. */
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Trivalve';

/**
 * Control and text-direction characters, unpaired surrogates, and whatever is
 * special in a path, a URL or a shell.
 */
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff./\\:*?"<>|%#$&;`~{}[\]]/gu;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Derives a file name from any `title`: `../Café` becomes `Café.json`. */
export const createJsonFileName = (title: string): string => {
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const stem = [...safeTitle].slice(0, MAX_STEM_LENGTH).join('').trim();
  const isUsable = stem !== '' && !WINDOWS_DEVICE_NAME.test(stem);
  return `${isUsable ? stem : FALLBACK_STEM}.json`;
};
