export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs tasks one at a time, in call order. A failure stops no later task. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve()

  return (task) => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
