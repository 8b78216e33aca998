/** Prints through the preview server; see dev/pdf_printer.mjs. */
export default class BrowserPdfRenderer {
  needsCssMargins = true;

  constructor(fileSystem) {
    this.fileSystem = fileSystem;
  }

  async renderPdf({html, fileName}) {
    const response = await fetch('/print-pdf', {method: 'POST', body: html});
    if (!response.ok) {
      throw new Error(`POST /print-pdf returned status ${response.status}`);
    }
    const path = `${this.fileSystem.cacheDirectory}/${fileName}.pdf`;
    this.fileSystem.writeBytes(
      path,
      new Uint8Array(await response.arrayBuffer()),
    );
    return path;
  }
}
