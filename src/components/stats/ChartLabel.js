import { Text as SvgText } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';
import { TEXT_VARIANTS } from '../../theme/typography';

function ChartLabel({ isHighlighted, ...props }) {
  const palette = usePalette();
  const { fontFamily } = TEXT_VARIANTS[isHighlighted ? 'captionStrong' : 'caption'];
  return (
    <SvgText
      textAnchor="middle"
      fontSize={12}
      fontFamily={fontFamily}
      fill={isHighlighted ? palette.text : palette.subtle}
      {...props}
    />
  );
}

export default ChartLabel;
