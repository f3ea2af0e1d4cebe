// APIs that Chromium and Jest have and Hermes lacks, so that no test can notice their use.
const message = 'Hermes does not implement this API.';

const MISSING_GLOBALS = ['structuredClone', 'TextDecoder', 'URL', 'URLSearchParams'];
const MISSING_METHODS = ['toSorted', 'formatRange', 'formatRangeToParts', 'formatToParts'];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

export const hermesLintRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message },
  ],
};
