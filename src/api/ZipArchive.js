export default class ZipArchive {}
