import { ScrollView, StyleSheet } from 'react-native';
import ChipGroup from './ChipGroup';

/** A ChipGroup on one line, which scrolls sideways instead of wrapping. */
function ScrollingChipGroup(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0 },
});

export default ScrollingChipGroup;
