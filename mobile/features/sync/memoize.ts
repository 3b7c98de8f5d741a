/** Caches `computeResult` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>()

  return (argument) => {
    const cachedResult = results.get(argument)
    if (cachedResult !== undefined) return cachedResult
    const result = computeResult(argument)
    results.set(argument, result)
    return result
  }
}
