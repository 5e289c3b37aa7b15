/** Returns the group. */
export function appendToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): Value[] {
  let group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    group = [value];
    groups.set(key, group);
  }
  return group;
}
