import { View } from 'react-native';
import { listMonthWeeks, toMonth } from '../../../functions/domain/dates';
import { WEEKDAY_NAMES } from '../../../functions/domain/labels';
import { useToday } from '../../state/ClockContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';
import Marker, { MARKER_LABELS } from './Marker';

function DayCell({ date, markerTypes, isSelected, onSelect }) {
  const styles = useStyles(createStyles);
  const isToday = date === useToday();
  const label = [
    formatDate(date, 'EEEE d MMMM'),
    ...(isToday ? ['today'] : []),
    ...markerTypes.map((type) => MARKER_LABELS[type]),
  ].join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      style={[styles.cell, styles.day, isSelected && styles.selected]}
      onPress={() => onSelect(date)}
    >
      <Text variant={isToday ? 'bodyStrong' : 'body'} tone={isToday ? 'brand' : 'text'}>
        {Number(date.slice(8))}
      </Text>
      <View style={styles.markers}>
        {markerTypes.map((type) => (
          <Marker key={type} type={type} size={markerTypes.length > 3 ? 9 : 11} />
        ))}
      </View>
    </Touchable>
  );
}

function MonthGrid({ month, selectedDate, listMarkerTypes, onSelect }) {
  const styles = useStyles(createStyles);
  return (
    <Card role="radiogroup" aria-label="Days" style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_NAMES.map((name) => (
          <Caption key={name} isCentered style={styles.cell}>
            {name[0]}
          </Caption>
        ))}
      </View>
      {listMonthWeeks(month).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            toMonth(date) === month ? (
              <DayCell
                key={date}
                date={date}
                markerTypes={listMarkerTypes(date)}
                isSelected={date === selectedDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={[styles.cell, styles.day]} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const createStyles = (palette) => ({
  // On a 320-point screen the grid extends into the gutter, to keep each day a full touch target.
  grid: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET + 6, gap: 0, padding: 2 },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.sm },
  cell: { flex: 1 },
  day: {
    alignItems: 'center',
    gap: 2,
    minHeight: 50,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.raised },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 1, height: 11 },
});

export default MonthGrid;
