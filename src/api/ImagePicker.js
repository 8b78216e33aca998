export default class ImagePicker {}
