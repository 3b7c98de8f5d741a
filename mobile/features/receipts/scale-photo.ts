import type { JpegOptions, PhotoPicker } from '@/services/services'

const MAX_SIZE_BYTES = 1_000_000
const BYTES_PER_BASE64_CHARACTER = 3 / 4

// The limit is an area, not a side, so that a long till receipt keeps a legible width.
const ENCODINGS: JpegOptions[] = [
  { maxPixelCount: 3_000_000, quality: 0.7 },
  { maxPixelCount: 2_000_000, quality: 0.5 },
  { maxPixelCount: 750_000, quality: 0.4 },
]

/** Resolves to the photo at `uri` as a base64 JPEG of under 1 MB. */
export async function scalePhoto(
  uri: string,
  encodeJpeg: PhotoPicker['encodeJpeg'],
): Promise<string> {
  for (const options of ENCODINGS) {
    const image = await encodeJpeg(uri, options)
    if (image.length * BYTES_PER_BASE64_CHARACTER < MAX_SIZE_BYTES) return image
  }
  throw new Error(`No encoding of the photo is under ${MAX_SIZE_BYTES} bytes`)
}
