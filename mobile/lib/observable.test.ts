import { createObservable, deriveObservable } from './observable'

function subscribeToCount() {
  const count = createObservable(0)
  const listener = jest.fn()
  return { count, listener, unsubscribe: count.subscribe(listener) }
}

test('notifies a listener only when the value changes', () => {
  const { count, listener } = subscribeToCount()

  count.setSnapshot(1)
  count.setSnapshot(1)

  expect(listener).toHaveBeenCalledTimes(1)
})

test('does not notify a listener that has unsubscribed', () => {
  const { count, listener, unsubscribe } = subscribeToCount()
  unsubscribe()

  count.setSnapshot(1)

  expect(listener).not.toHaveBeenCalled()
})

test('computes a derived value once, on the first read after any number of changes', () => {
  const count = createObservable(0)
  const computeDouble = jest.fn(() => count.getSnapshot() * 2)
  const double = deriveObservable([count], computeDouble)

  count.setSnapshot(1)
  count.setSnapshot(2)

  expect([double.getSnapshot(), double.getSnapshot()]).toEqual([4, 4])
  expect(computeDouble).toHaveBeenCalledTimes(1)
})

test('keeps the identity of a derived value that isEqual accepts', () => {
  const count = createObservable(1)
  const sign = deriveObservable(
    [count],
    () => ({ isPositive: count.getSnapshot() > 0 }),
    (previous, next) => previous.isPositive === next.isPositive,
  )
  const firstSnapshot = sign.getSnapshot()

  count.setSnapshot(2)

  expect(sign.getSnapshot()).toBe(firstSnapshot)
})
