/** Real documents repeat a few dozen formats. The bound keeps other input from filling the memory. */
const MAX_CACHE_SIZE = 4096;

/** Caches the results of computeValue, which must not return undefined. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size === MAX_CACHE_SIZE) cache.clear();
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
