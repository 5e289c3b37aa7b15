const MAX_CACHED_KEY_COUNT = 10_000;

/** Memoizes a function of users' text. A full cache is emptied, which bounds its memory. */
export function memoizeBounded<Value>(
  computeValue: (key: string) => Value,
): (key: string) => Value {
  const values = new Map<string, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      if (values.size >= MAX_CACHED_KEY_COUNT) {
        values.clear();
      }
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
