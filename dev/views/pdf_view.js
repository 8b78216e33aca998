import {useEffect, useState} from 'react';
import {Image, ScrollView, StyleSheet} from 'react-native';
import {useServices} from '../../src/components/app_context';

async function renderPageImages(bytes) {
  const {getDocumentProxy, renderPageAsImage} = await import('unpdf');
  // PDF.js takes over the buffer that it is given.
  const pdf = await getDocumentProxy(bytes.slice());
  const imageUris = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    imageUris.push(
      await renderPageAsImage(pdf, pageNumber, {scale: 1.5, toDataURL: true}),
    );
  }
  return imageUris;
}

/** Draws the pages as images, because headless Chromium has no PDF viewer. */
export default function PdfView({path, onPageChange, onError, style}) {
  const {fileSystem} = useServices();
  const [imageUris, setImageUris] = useState([]);
  const pageCount = imageUris.length;

  useEffect(() => {
    renderPageImages(fileSystem.readBytes(path)).then(uris => {
      setImageUris(uris);
      onPageChange({pageNumber: 1, pageCount: uris.length});
    }, onError);
  }, [fileSystem, path, onPageChange, onError]);

  function handleScroll({nativeEvent: {contentOffset, contentSize}}) {
    const pageIndex = Math.round(
      (contentOffset.y / contentSize.height) * pageCount,
    );
    onPageChange({pageNumber: Math.min(pageIndex + 1, pageCount), pageCount});
  }

  return (
    <ScrollView
      onScroll={handleScroll}
      scrollEventThrottle={100}
      style={style}
      contentContainerStyle={styles.pages}>
      {imageUris.map((uri, index) => (
        <Image
          key={index}
          testID="pdf-page"
          source={{uri}}
          style={styles.page}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: {gap: 10, padding: 10},
  page: {width: '100%', aspectRatio: 210 / 297},
});
