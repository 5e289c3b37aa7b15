import memoize from 'lodash/memoize';

/** Memoizes in a Map. lodash's default cache is much slower with tens of thousands of strings. */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  return Object.assign(memoize(computeValue), { cache: new Map() });
}
