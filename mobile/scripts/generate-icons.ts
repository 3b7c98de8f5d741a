// Draws the images in assets/ from the brand mark's geometry and the palette.
import { chromium } from '@playwright/test'
import path from 'node:path'
import { buildRingSegmentPaths } from '../components/ui/ring-segments'
import palettes from '../lib/colors.json'

const IMAGE_SIZE = 1024
const FILLED_SEGMENT_COUNT = 3

const IMAGES = [
  { fileName: 'icon.png', ringSize: 680, background: palettes.light.hero },
  // A launcher may crop an adaptive icon to the central 61% of its width.
  { fileName: 'adaptive-icon.png', ringSize: 460, background: 'transparent' },
  { fileName: 'mark.png', ringSize: 960, background: 'transparent' },
]

function buildHtml(size: number, background: string): string {
  const strokeWidth = size * 0.14
  const segments = buildRingSegmentPaths({ size, strokeWidth, gapDegrees: 5 }).map(
    (segment, index) =>
      `<path d="${segment}" opacity="${index < FILLED_SEGMENT_COUNT ? 1 : 0.3}"/>`,
  )
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${size}" height="${size}" fill="none" stroke="white" stroke-width="${strokeWidth}">
        ${segments.join('')}
      </svg>
    </body>`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH })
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
