import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {PAGE_MARGIN_POINTS} from '../documents/report/html';

const A4_SIZE_POINTS = {width: 595, height: 842};

export default class PdfRenderer {
  /** Android ignores the padding options, so there the HTML must bring its own `@page` margins. */
  needsCssMargins = Platform.OS === 'android';

  /**
   * Prints `html` on A4 and resolves to the path of a temporary file. `fileName` must be unique
   * and ASCII. Calls must not overlap. On iOS a failure may never settle, or resolve with no file.
   */
  async renderPdf({html, fileName}) {
    const {filePath} = await generatePDF({
      html,
      fileName,
      ...A4_SIZE_POINTS,
      paddingTop: PAGE_MARGIN_POINTS,
      paddingRight: PAGE_MARGIN_POINTS,
      paddingBottom: PAGE_MARGIN_POINTS,
      paddingLeft: PAGE_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return filePath;
  }
}
