import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/ThemeContext';

/**
 * One touch target over a chart, whose columns are too narrow to be targets themselves. Screen
 * readers skip it: they reach a week through the week view's pager.
 */
function ColumnPicker({ columns, onPick }) {
  const styles = useStyles(createStyles);
  // A quick tap fires onPressIn and onPress with no render between them.
  const pressedIndexRef = useRef(null);
  const [highlightedIndex, setHighlightedIndex] = useState(null);

  function handlePressIn({ nativeEvent }) {
    pressedIndexRef.current = columns.findNearestIndex(nativeEvent.locationX);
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
