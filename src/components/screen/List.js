import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { KEYBOARD_PROPS } from './keyboardProps';

function Gap() {
  return <View style={styles.separator} />;
}

// Keeps mounted rows from rendering again as the list scrolls.
const Row = memo(function Row({ item, renderItem }) {
  return renderItem(item);
});

/**
 * A virtualized screen body. Each item needs a `key` or an `id`. Rows after `initialRowCount` mount
 * during the screen's transition.
 */
function List({
  items,
  renderItem,
  header,
  footer,
  emptyState,
  initialRowCount = 4,
  Separator = Gap,
  onEndReached,
}) {
  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={({ item }) => <Row item={item} renderItem={renderItem} />}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      {...KEYBOARD_PROPS}
      contentContainerStyle={layout.listContent}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={<View style={layout.grow}>{emptyState}</View>}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  footer: { marginTop: SPACING.sm },
});

export default List;
