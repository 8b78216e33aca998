import {launchImageLibrary} from 'react-native-image-picker';

const MAX_SIDE_PIXELS = 600;

export default class ImagePicker {
  /**
   * Resolves to the chosen image as base64, scaled down, or to null on cancel. The library's type
   * and file name are left out, because they often disagree with the bytes.
   */
  async pickImage() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      // Below 1, so that iOS converts HEIC to JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
      includeBase64: true,
    });
    if (didCancel) {
      return null;
    }
    const base64 = assets?.[0]?.base64;
    if (!base64) {
      throw new Error(
        `launchImageLibrary returned no image data, errorCode ${errorCode}`,
      );
    }
    return base64;
  }
}
