const MAX_CLICK_DISTANCE_PX = 10

/** A phone cancels a press that becomes a swipe. A mouse drag would still end in a click. */
export function cancelClickAfterDrag(): void {
  let start = { x: 0, y: 0 }

  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true })
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0
      const distance = Math.hypot(event.x - start.x, event.y - start.y)
      if (isFromPointer && distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation()
    },
    { capture: true },
  )
}
