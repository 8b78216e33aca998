export default class BrowserImagePicker {}
