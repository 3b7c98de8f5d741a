/** Caches the result of `compute` by the JSON of its argument. The cache is never evicted. */
export function memoizeByArgument<Argument, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new Map<string, Result>()
  return (argument) => {
    const key = JSON.stringify(argument)
    const result = results.get(key) ?? compute(argument)
    results.set(key, result)
    return result
  }
}
