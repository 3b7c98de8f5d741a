import type { Page } from '@playwright/test'

/**
 * Chromium fires no change event on a `MediaQueryList` whose `matches` is read between the change and
 * the next frame, as a timer's render does. Until that frame, reads use a new list instead.
 */
export async function setColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  const originalDescriptor = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptors(MediaQueryList.prototype).matches
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get(this: MediaQueryList) {
        return descriptor.get?.call(matchMedia(this.media))
      },
    })
    return descriptor
  })
  await page.emulateMedia({ colorScheme })
  await originalDescriptor.evaluate(async (descriptor) => {
    await new Promise(requestAnimationFrame)
    Object.defineProperty(MediaQueryList.prototype, 'matches', descriptor)
  })
}
