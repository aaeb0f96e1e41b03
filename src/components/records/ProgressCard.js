import { View } from 'react-native';
import { MEDAL_LABELS } from '../../../functions/domain/labels';
import { formatInteger } from '../../../functions/domain/formatting';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { formatGrade, formatTrainingBelt } from '../../utils/beltText';
import { formatDate } from '../../utils/dateText';
import BeltRing from '../belt/BeltRing';
import Text from '../Text';
import PlacingIcon from './PlacingIcon';

// The card becomes an image, so its layout must not depend on the system text size.
function FixedText(props) {
  return <Text allowFontScaling={false} {...props} />;
}

function Figure({ value, label }) {
  return (
    <View style={layout.fill}>
      <FixedText variant="timer" isCentered numberOfLines={1} adjustsFontSizeToFit>
        {formatInteger(value)}
      </FixedText>
      <FixedText variant="overline" tone="subtle" isCentered>
        {label}
      </FixedText>
    </View>
  );
}

/** The view that is captured for sharing. Its opaque, square background becomes the image's. */
function ProgressCard({ ref, name, grade, standing, month, sessionCount, minutes, medal }) {
  const styles = useStyles(createStyles);
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={[layout.spacedRow, styles.banner]}>
        <FixedText variant="heading" tone="onBrand">
          Matside
        </FixedText>
        <FixedText variant="overline" tone="onBrand">
          {formatDate(month, 'MMMM yyyy')}
        </FixedText>
      </View>
      <View style={styles.body}>
        <View style={layout.centeredStack}>
          <BeltRing belt={standing.belt} progress={standing.progress} size={150} />
          <FixedText variant="title" isCentered numberOfLines={2}>
            {name}
          </FixedText>
          {grade ? (
            <FixedText variant="bodyStrong" isCentered>
              {formatGrade(grade)}
            </FixedText>
          ) : null}
          <FixedText variant="overline" tone="brand">
            {formatTrainingBelt(standing.belt)}
          </FixedText>
        </View>
        <View style={layout.row}>
          <Figure value={sessionCount} label={sessionCount === 1 ? 'Session' : 'Sessions'} />
          <Figure value={minutes} label={minutes === 1 ? 'Minute' : 'Minutes'} />
        </View>
        {medal && (
          <View style={[layout.row, styles.medal]}>
            <PlacingIcon placing={medal.placing} size={30} />
            <View style={layout.fill}>
              <FixedText variant="bodyStrong" numberOfLines={2}>
                {medal.name}
              </FixedText>
              <FixedText
                variant="caption"
                tone="subtle"
              >{`${MEDAL_LABELS[medal.placing]} · ${formatDate(medal.date)}`}</FixedText>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const createStyles = (palette) => ({
  card: { backgroundColor: palette.surface },
  banner: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: palette.brand,
  },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  medal: { padding: SPACING.md, borderRadius: RADIUS.button, backgroundColor: palette.raised },
});

export default ProgressCard;
