import { scalePhoto } from './scale-photo'

function buildImage(sizeBytes: number): string {
  return Buffer.alloc(sizeBytes).toString('base64')
}

it('keeps the first encoding if it is under 1 MB', async () => {
  const encodeJpeg = jest.fn().mockResolvedValue(buildImage(999_999))

  await scalePhoto('file:///photo.jpg', encodeJpeg)

  expect(encodeJpeg).toHaveBeenCalledTimes(1)
})

it('scales further if the first encoding is 1 MB', async () => {
  const encodeJpeg = jest
    .fn()
    .mockResolvedValueOnce(buildImage(1_000_000))
    .mockResolvedValue('/9j/')

  expect(await scalePhoto('file:///photo.jpg', encodeJpeg)).toBe('/9j/')
})

it('rejects if no encoding is under 1 MB', async () => {
  const encodeJpeg = jest.fn().mockResolvedValue(buildImage(1_000_000))

  await expect(scalePhoto('file:///photo.jpg', encodeJpeg)).rejects.toThrow('under 1000000 bytes')
})
