import {createContext, useContext, useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import usePagePadding from './use_page_padding';

// Leaves the rows above a revealed view on screen.
const REVEAL_TOP_MARGIN = 200;

const ScrollRefContext = createContext(null);

/** A scrolling column of cards. */
export default function ScrollPage({ref, contentStyle, ...scrollViewProps}) {
  const pagePadding = usePagePadding();
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current);
  return (
    <ScrollRefContext value={scrollRef}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, pagePadding, contentStyle]}
        {...scrollViewProps}
      />
    </ScrollRefContext>
  );
}

/** Scrolls the enclosing ScrollPage to `children` when they expand from no height. */
export function RevealOnExpand({children}) {
  const scrollRef = useContext(ScrollRefContext);
  const viewRef = useRef(null);
  const heightRef = useRef(0);

  function handleLayout({nativeEvent: {layout}}) {
    if (heightRef.current === 0 && layout.height > 0) {
      viewRef.current.measureLayout(
        scrollRef.current.getInnerViewRef(),
        (x, y) =>
          scrollRef.current?.scrollTo({
            y: y - REVEAL_TOP_MARGIN,
            animated: false,
          }),
      );
    }
    heightRef.current = layout.height;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md},
});
