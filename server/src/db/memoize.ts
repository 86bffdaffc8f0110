/** Computes one value per object, and keeps it for as long as that object lives. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? computeValue(key);
    values.set(key, value);
    return value;
  };
}
