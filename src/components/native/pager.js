import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import PagerView from 'react-native-pager-view';

/** Swipeable pages, one keyed View per child. A page mounts when it or a neighbour is shown. */
export default function Pager({pageIndex, onPageChange, children}) {
  const pagerRef = useRef(null);
  const [initialPage] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex !== nativePageIndexRef.current) {
      nativePageIndexRef.current = pageIndex;
      // An animated jump would mount every page that it passes.
      pagerRef.current.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  function handlePageSelected({nativeEvent: {position}}) {
    nativePageIndexRef.current = position;
    onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      lazy
      initialPage={initialPage}
      keyboardDismissMode="on-drag"
      onPageSelected={handlePageSelected}
      style={styles.pager}>
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
