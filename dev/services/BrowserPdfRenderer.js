export default class BrowserPdfRenderer {}
