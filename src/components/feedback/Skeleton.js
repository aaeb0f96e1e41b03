import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Card from '../Card';

function Skeleton({ rowCount = 5 }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={layout.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={layout.row}>
          <View style={[styles.block, styles.icon]} />
          <View style={[layout.fill, layout.stack]}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const createStyles = (palette) => ({
  block: { borderRadius: RADIUS.pill, backgroundColor: palette.line },
  icon: { width: 36, height: 36 },
  title: { width: '45%', height: 12 },
  subtitle: { width: '75%', height: 10 },
});

export default Skeleton;
