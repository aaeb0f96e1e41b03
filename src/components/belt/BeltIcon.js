import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BELT_COLORS } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';

const BAND_PATH =
  'M3 5h58a1.5 1.5 0 0 1 1.5 1.5v7A1.5 1.5 0 0 1 61 15H3a1.5 1.5 0 0 1-1.5-1.5v-7A1.5 1.5 0 0 1 3 5z';
const TAILS_PATH = 'M26 12 13 30l7.5 5L32 18zM38 12l13 18-7.5 5L32 18z';
const KNOT_PATH = 'M25 4l13-2 3 9-3 8-13-2-2-7z';
const VIEW_BOX_WIDTH = 64;
const OUTLINE_WIDTH = 1.2;

/** A tied belt. Without `belt`, it is drawn in the brand colour. */
function BeltIcon({ belt, width = 44 }) {
  const palette = usePalette();
  const { fill, outline } = BELT_COLORS[belt] ?? { fill: palette.brand, outline: palette.surface };
  // On a dark theme only its outline shows a black belt, so that does not shrink with the icon.
  const isOutlineOnly = belt === 'black' && palette.isDark;
  const outlineScale = isOutlineOnly ? Math.max(1, VIEW_BOX_WIDTH / width) : 1;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 37) / VIEW_BOX_WIDTH}
      viewBox="0 0 64 37"
      style={styles.icon}
    >
      {[BAND_PATH, TAILS_PATH, KNOT_PATH].map((path) => (
        <Path
          key={path}
          d={path}
          fill={fill}
          stroke={outline}
          strokeWidth={OUTLINE_WIDTH * outlineScale}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

export default memo(BeltIcon);
