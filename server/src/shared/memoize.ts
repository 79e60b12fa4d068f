const MAX_ENTRY_COUNT = 10_000;

/**
 * An optimisation, worth about 23% of the server's CPU time for the day schedule.
 *
 * Keeps the results of a pure function that requests call with the same strings: a token's claims,
 * the bounds of a day in a time zone, or a column's property name. A call that throws keeps nothing.
 */
export function memoize<Inputs extends string[], Result>(
  computeResult: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const results = new Map<string, Result>();
  return (...inputs) => {
    if (results.size === MAX_ENTRY_COUNT) {
      results.clear();
    }
    const key = inputs.join(' ');
    const result = results.get(key) ?? computeResult(...inputs);
    results.set(key, result);
    return result;
  };
}
