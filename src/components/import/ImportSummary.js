import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { describeDuplicates, summarizePreview, summarizeRefusals } from '../../utils/importText';
import Caption from '../Caption';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

function DuplicatesLink({ duplicates }) {
  const navigation = useNavigation();
  return (
    <Touchable
      style={[layout.row, styles.link]}
      onPress={() => navigation.navigate('SkippedRows', { duplicates })}
    >
      <Caption style={layout.fill}>{describeDuplicates(duplicates.length)}</Caption>
      <Icon name="chevron-forward" size={18} tone="subtle" />
    </Touchable>
  );
}

function ImportSummary({ fileName, preview }) {
  const { duplicates, refusals, leftOutCount } = preview;
  const { title, subtitle } = summarizePreview(preview);
  return (
    <Card title={fileName} style={styles.card}>
      <Text role="heading" variant="figureLarge">
        {title}
      </Text>
      {subtitle && <Caption>{subtitle}</Caption>}
      {leftOutCount > 0 && <Caption>{`You left ${formatCount(leftOutCount, 'row')} out`}</Caption>}
      {refusals.length > 0 && <Caption>{summarizeRefusals(refusals)}</Caption>}
      {duplicates.length > 0 && <DuplicatesLink duplicates={duplicates} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  link: { marginBottom: -SPACING.md },
});

export default ImportSummary;
