/** Memoizes in a Map. lodash's memoize is much slower with tens of thousands of strings. */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
