// Built-ins that Node and browsers have, and that React Native 0.86 on Hermes 250829098 lacks.
// Sources: Hermes's PredefinedStrings.def and doc/IntlAPIs.md, and React Native's polyfills.
const MISSING_GLOBALS = [
  'AggregateError',
  'Buffer',
  'DOMException',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'TextDecoderStream',
  'TransformStream',
  'WritableStream',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  URL: ['canParse', 'parse'],
};

const MISSING_METHODS = ['formatRange', 'formatToParts', 'getReader', 'throwIfAborted', 'toSorted'];

const MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Intl.NumberFormat on iOS.
  'Property[key.name="notation"][value.value="compact"]',
  // Iterator helpers, as in `map.values().filter(…)`.
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
];

const message = 'Not available in React Native on Hermes.';

module.exports = {
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map(property => ({ property, message })),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map(property => ({ object, property, message })),
      ),
    ],
    'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map(selector => ({ selector, message }))],
  },
};
