// Draws the images in assets/ from the brand mark's geometry and the palette.
import { chromium } from '@playwright/test'
import path from 'node:path'
import { findChromium } from '../../e2e/support/chromium'
import { buildRingSegmentPaths, MARK_RING } from '../components/ui/ring-segments'
import palettes from '../lib/colors.json'

const IMAGE_SIZE = 1024

const IMAGES = [
  { fileName: 'icon.png', ringSize: 680, background: palettes.light.hero },
  // A launcher may crop an adaptive icon to the central 61% of its width.
  { fileName: 'adaptive-icon.png', ringSize: 460, background: 'transparent' },
  { fileName: 'mark.png', ringSize: 960, background: 'transparent' },
]

function buildHtml(size: number, background: string): string {
  const { strokeRatio, gapDegrees, emptyOpacity, filledCount } = MARK_RING
  const strokeWidth = size * strokeRatio
  const segments = buildRingSegmentPaths({ size, strokeWidth, gapDegrees }).map(
    (segment, index) =>
      `<path d="${segment}" opacity="${index < filledCount ? 1 : emptyOpacity}"/>`,
  )
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${size}" height="${size}" fill="none" stroke="white" stroke-width="${strokeWidth}">
        ${segments.join('')}
      </svg>
    </body>`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
  for (const { fileName, ringSize, background } of IMAGES) {
    await page.setContent(buildHtml(ringSize, background))
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: true,
    })
  }
  await browser.close()
}

void generateIcons()
