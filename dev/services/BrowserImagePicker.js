import {chooseBrowserFile} from './browser_transfers';

const MAX_SIDE_PIXELS = 600;

/** Like the phone's picker, it scales the image down, keeps PNG and turns the rest into JPEG. */
export default class BrowserImagePicker {
  async pickImage() {
    const file = await chooseBrowserFile('image/*');
    if (!file) {
      return null;
    }
    const image = await window.createImageBitmap(file);
    const scale = Math.min(
      1,
      MAX_SIDE_PIXELS / Math.max(image.width, image.height),
    );
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.ceil(image.width * scale),
      height: Math.ceil(image.height * scale),
    });
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    const mimeType = file.type === 'image/png' ? file.type : 'image/jpeg';
    return canvas.toDataURL(mimeType).split(',')[1];
  }
}
