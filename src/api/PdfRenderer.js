export default class PdfRenderer {}
