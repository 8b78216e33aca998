import {ActivityIndicator} from 'react-native';
import Pdf from 'react-native-pdf';

/**
 * Shows the pages of the PDF at `path`, which must hold no `%`. It reloads only when `path`
 * changes. `onPageChange` receives `{pageNumber, pageCount}`.
 */
export default function PdfView({path, onPageChange, onError, style}) {
  return (
    <Pdf
      source={{uri: `file://${path}`}}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={pageCount => onPageChange({pageNumber: 1, pageCount})}
      onPageChanged={(pageNumber, pageCount) =>
        onPageChange({pageNumber, pageCount})
      }
      onError={onError}
      style={style}
    />
  );
}
