import type { Page } from '@playwright/test'
import tailwindConfig from '@/tailwind.config'

const FONT_SCALE = 2
const BROWSER_FONT_SIZE = 16

/** The `maxFontSizeMultiplier` that the app sets on the text under each selector. */
const MAX_FONT_SCALES = {
  '.text-timer': 1,
  '.text-display': 1.2,
  '.text-title': 1.5,
  '.text-heading': 1.75,
  '[data-testid="avatar"] *': 1,
  '[data-testid="week-row"] *': 1.2,
  '[data-testid="swipe-action"] *': 1.2,
  '[data-testid="segmented-ring"] *': 1.15,
  '[data-testid="segmented-ring"] [role="timer"]': 1,
}

/** Doubles the text size of `page`, and returns a function that restores it. */
export type EnlargeText = (page: Page) => Promise<() => Promise<void>>

/** Changes the browser's font size setting, which also applies to media queries in rem. */
export const enlargePageText: EnlargeText = async (page) => {
  const session = await page.context().newCDPSession(page)
  const setFontScale = (scale: number) =>
    session.send('Page.setFontSizes', { fontSizes: { standard: BROWSER_FONT_SIZE * scale } })
  await setFontScale(FONT_SCALE)
  return async () => {
    await setFontScale(1)
  }
}

/**
 * A browser always reports a `fontScale` of 1. This scales the text with a style sheet, and divides
 * the reported window width, so that the app's `width / fontScale` is what a phone would give.
 */
export const enlargeAppText: EnlargeText = async (page) => {
  const styleElement = await page.addStyleTag({ content: buildLargeTextCss() })
  await divideWindowWidth(page, FONT_SCALE)
  return async () => {
    await styleElement.evaluate((element: Element) => element.remove())
    await divideWindowWidth(page, 1)
  }
}

function buildLargeTextCss(): string {
  const scale = `var(--max-font-scale, ${FONT_SCALE})`
  const sizeRules = Object.entries(tailwindConfig.theme.extend.fontSize).map(([name, value]) => {
    const [fontSize, lineHeight] = [value].flat()
    const scaledLineHeight = lineHeight ? `calc(${lineHeight} * ${scale})` : 'normal'
    return `.text-${name} {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: ${scaledLineHeight} !important;
    }`
  })
  const limitRules = Object.entries(MAX_FONT_SCALES).map(
    ([selector, maxScale]) => `${selector} { --max-font-scale: ${maxScale} }`,
  )
  return [...sizeRules, ...limitRules].join('\n')
}

async function divideWindowWidth(page: Page, divisor: number): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(visualViewport, 'width', {
      configurable: true,
      get: () => innerWidth / value,
    })
    visualViewport?.dispatchEvent(new Event('resize'))
  }, divisor)
}
