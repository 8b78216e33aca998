export default class MemoryZipArchive {}
