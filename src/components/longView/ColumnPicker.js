import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/ThemeContext';

/**
 * One touch target over a chart, whose bars are too narrow to be targets themselves. It picks the
 * nearest of `barIndexes`. Screen readers skip it, and reach a week through the week view's pager.
 */
function ColumnPicker({ columns, barIndexes, onPick }) {
  const styles = useStyles(createStyles);
  // A quick tap fires onPressIn and onPress with no render between them.
  const pressedIndexRef = useRef(null);
  const [highlightedIndex, setHighlightedIndex] = useState(null);

  function handlePressIn({ nativeEvent }) {
    const getDistance = (index) => Math.abs(columns.getCenterX(index) - nativeEvent.locationX);
    pressedIndexRef.current = barIndexes.reduce((nearestIndex, index) =>
      getDistance(index) < getDistance(nearestIndex) ? index : nearestIndex,
    );
    setHighlightedIndex(pressedIndexRef.current);
  }

  const width = columns.columnWidth;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightedIndex(null)}
      onPress={() => onPick(pressedIndexRef.current)}
    >
      {highlightedIndex !== null && (
        <View
          style={[
            styles.highlight,
            { width, left: columns.getCenterX(highlightedIndex) - width / 2 },
          ]}
        />
      )}
    </Pressable>
  );
}

const createStyles = (palette) => ({
  highlight: { flex: 1, opacity: 0.25, backgroundColor: palette.text, pointerEvents: 'none' },
});

export default ColumnPicker;
