import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { useToastInsetStyle } from '../feedback/ToastHost';
import { KEYBOARD_PROPS } from './keyboardProps';

// By default the list follows its first visible row: it would hide a new row above that one, and
// scroll away after a sort or a search.
const KEEP_SCROLL_OFFSET = { disabled: true };
// In viewport heights. A fling must not reach the end before the next page is there.
const END_REACHED_THRESHOLD = 2;
// In points. The list draws 1.4 times this ahead of a scroll, which is about one screen.
const DRAW_DISTANCE = 600;

function Gap() {
  return <View style={styles.separator} />;
}

function getItemKey(item) {
  return item.key ?? item.id;
}

/**
 * A screen body that recycles its rows. Each item needs a `key` or an `id`. A mounted row is reused
 * for any item of the same `getItemType(item)`, so a part of it that holds state needs its own `key`.
 * A change of `scrollResetKey` scrolls to the top.
 */
function List({
  items,
  renderItem,
  getItemType,
  header,
  footer,
  emptyState,
  Separator = Gap,
  scrollResetKey,
  onEndReached,
}) {
  const listRef = useRef(null);
  const toastInsetStyle = useToastInsetStyle();
  const renderRow = useCallback(({ item }) => renderItem(item), [renderItem]);

  useEffect(() => {
    if (listRef.current.getAbsoluteLastScrollOffset() > 0) listRef.current.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      renderItem={renderRow}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...KEYBOARD_PROPS}
      contentContainerStyle={[layout.listContent, toastInsetStyle]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState ? <View style={layout.grow}>{emptyState}</View> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  footer: { marginTop: SPACING.sm },
});

export default List;
