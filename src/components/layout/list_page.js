import {FlashList} from '@shopify/flash-list';
import {CardListItem} from './card';
import usePagePadding from './use_page_padding';

// Scroll anchoring would shift the list when it is sorted or searched.
export const NO_SCROLL_ANCHORING = {disabled: true};

/** A page with a virtualised list in one card. `renderRow(item)` returns the content of a row. */
export default function ListPage({data, renderRow, ...listProps}) {
  const pagePadding = usePagePadding();
  return (
    <FlashList
      data={data}
      renderItem={({item, index}) => (
        <CardListItem index={index} rowCount={data.length}>
          {renderRow(item)}
        </CardListItem>
      )}
      contentContainerStyle={pagePadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
