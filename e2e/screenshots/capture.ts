import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page, type ViewportSize } from '@playwright/test'
import { setColorScheme } from './color-scheme'
import { enlargeAppText, enlargePageText, type EnlargeText } from './large-text'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
const LAYOUT_IDLE_MS = 120
const FAILING_IMPACTS = ['serious', 'critical']

const PHONE_VIEWPORT = { width: 390, height: 844 }
const PHONE_VIEWPORTS = [{ width: 320, height: 640 }, { width: 430, height: 932 }, PHONE_VIEWPORT]
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 }

interface CaptureOptions {
  directoryName: string
  viewports: ViewportSize[]
  /** The viewport of the large-text image, in which the test then continues. */
  defaultViewport: ViewportSize
  isFullPage: boolean
  enlargeText: EnlargeText
}

export async function captureScreen(page: Page, stateName: string): Promise<void> {
  await captureVariants(page, stateName, {
    directoryName: 'app',
    viewports: PHONE_VIEWPORTS,
    defaultViewport: PHONE_VIEWPORT,
    isFullPage: false,
    enlargeText: enlargeAppText,
  })
}

export async function captureHostedPage(page: Page, stateName: string): Promise<void> {
  await captureVariants(page, stateName, {
    directoryName: 'hosted',
    viewports: PHONE_VIEWPORTS,
    defaultViewport: PHONE_VIEWPORT,
    isFullPage: true,
    enlargeText: enlargePageText,
  })
}

export async function captureConsolePage(page: Page, stateName: string): Promise<void> {
  await captureVariants(page, stateName, {
    directoryName: 'console',
    viewports: [...PHONE_VIEWPORTS, DESKTOP_VIEWPORT],
    defaultViewport: DESKTOP_VIEWPORT,
    isFullPage: true,
    enlargeText: enlargePageText,
  })
}

/** A capture takes longer than the timeout of a toast, so this drops timeouts of several seconds. */
export async function disableToastTimeout(page: Page): Promise<void> {
  await page.evaluate(() => {
    const setTimeout = window.setTimeout.bind(window)
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 3000 ? setTimeout(callback, delayMs) : 0,
    })
  })
}

/** Saves each colour scheme at each viewport, 200% text and the accessibility tree, and runs axe. */
async function captureVariants(
  page: Page,
  stateName: string,
  options: CaptureOptions,
): Promise<void> {
  const basePath = path.join(OUTPUT_DIRECTORY, options.directoryName, stateName)

  async function saveImage(variantName: string, viewport: ViewportSize): Promise<void> {
    await page.setViewportSize(viewport)
    if (options.isFullPage) {
      // The `fullPage` option would reset the font size setting and misplace sticky elements.
      const height = await page.evaluate(() => document.documentElement.scrollHeight)
      await page.setViewportSize({ ...viewport, height })
    }
    await waitForStableLayout(page)
    await page.screenshot({ path: `${basePath}.${variantName}.png` })
  }

  await page.waitForLoadState()
  await page.mouse.move(0, 0)
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme)
    for (const viewport of options.viewports) {
      await saveImage(`${colorScheme}-${viewport.width}`, viewport)
    }
    expect.soft(await listAxeFindings(page), `axe: ${stateName}, ${colorScheme}`).toEqual([])
  }

  await writeFile(`${basePath}.aria.yml`, await page.locator('body').ariaSnapshot())
  const restoreText = await options.enlargeText(page)
  await saveImage('large-text', options.defaultViewport)
  await restoreText()
  await page.setViewportSize(options.defaultViewport)
}

/** Lists measure and position their rows over several renders after a resize. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (idleMs) => {
    await document.fonts.ready
    await new Promise(requestAnimationFrame)
    let previousHtml
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML
      await new Promise((resolve) => setTimeout(resolve, idleMs))
    }
  }, LAYOUT_IDLE_MS)
}

async function listAxeFindings(page: Page): Promise<string[]> {
  // Legacy mode omits the extra page that axe opens to combine the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}
