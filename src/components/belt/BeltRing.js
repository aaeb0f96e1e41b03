import { memo } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { usePalette } from '../../theme/ThemeContext';
import BeltIcon from './BeltIcon';

const MAX_STROKE_WIDTH = 9;

function BeltRing({ belt, progress, size }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <CircularProgress
        size={size}
        width={Math.min(MAX_STROKE_WIDTH, size / 10)}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={palette.brand}
        backgroundColor={palette.line}
      >
        {() => <BeltIcon belt={belt} width={size * 0.62} />}
      </CircularProgress>
    </View>
  );
}

export default memo(BeltRing);
