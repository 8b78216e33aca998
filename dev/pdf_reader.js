import {toByteArray} from 'base64-js';
import {extractText, getDocumentProxy, inspectPages} from 'unpdf';

const MILLIMETRES_PER_POINT = 25.4 / 72;

/** Resolves to the text of the PDF `base64`, and the size and image count of its first page. */
export async function describePdf(base64) {
  const pdf = await getDocumentProxy(toByteArray(base64));
  const [, , width, height] = (await pdf.getPage(1)).view;
  return {
    sizeMillimetres: [width, height].map(points =>
      Math.round(points * MILLIMETRES_PER_POINT),
    ),
    text: (await extractText(pdf, {mergePages: true})).text,
    imageCount: (await inspectPages(pdf)).pages[0].imageCount,
  };
}
