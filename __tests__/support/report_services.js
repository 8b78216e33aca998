/** A PNG of one pixel. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
/** The header of a JPEG. */
export const JPEG_BASE64 = '/9j/4AAQSkZJRgABAQAAAQABAAA=';

/** Picking an image is cancelled, and a "PDF" holds the HTML that it was printed from. */
export function createReportServices(fileSystem) {
  return {
    imagePicker: {pickImage: jest.fn(async () => null)},
    pdfRenderer: {
      needsCssMargins: false,
      renderPdf: jest.fn(async ({html, fileName}) => {
        const path = `/tmp/${fileName}.pdf`;
        await fileSystem.writeText(path, html);
        return path;
      }),
    },
  };
}
