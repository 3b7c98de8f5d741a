import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { Linking } from 'react-native'
import type { JpegOptions, PhotoPicker } from './services'

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  takePhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(listUris),
  // The system picker runs outside the app, so it needs no permission.
  choosePhotos: (maxCount) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }).then(listUris),
  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && 'assets' in result ? listUris(result) : []
  },
  encodeJpeg,
}

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri)
}

async function encodeJpeg(uri: string, { maxPixelCount, quality }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // The picker can report a size of 0, so the decoded image is measured instead.
  const original = await context.renderAsync()
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (original.width * original.height)))
  const scaled = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync()
  const { base64 } = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
    base64: true,
  })
  // The bitmaps would otherwise stay in memory until the next garbage collection.
  for (const sharedObject of [context, original, scaled]) sharedObject.release()
  if (!base64) throw new Error('saveAsync returned no base64 data')
  return base64
}
