import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import Marker, { MARKER_LABELS } from '../calendar/Marker';
import Caption from '../Caption';

const MARKER_SIZE = 10;
const MARKER_SPACING = MARKER_SIZE + 2;
const COLLECTIONS_BY_TYPE = { competition: 'competitions', injury: 'injuries' };

/** Returns the centre of each marker. Events too close to tell apart share the first one's. */
function listMarkerPositions(periods, collection, columns) {
  const positions = [];
  for (const [index, period] of periods.entries()) {
    const x = columns.getCenterX(index);
    const hasRoom = positions.length === 0 || x - positions.at(-1) >= MARKER_SPACING;
    if (period[collection].length > 0 && hasRoom) positions.push(x);
  }
  return positions;
}

function listMarkerTypes(periods) {
  return Object.keys(COLLECTIONS_BY_TYPE).filter((type) =>
    periods.some((period) => period[COLLECTIONS_BY_TYPE[type]].length > 0),
  );
}

export function EventLegend({ periods }) {
  return listMarkerTypes(periods).map((type) => (
    <View key={type} aria-hidden style={layout.tightRow}>
      <Marker type={type} size={MARKER_SIZE} />
      <Caption>{MARKER_LABELS[type]}</Caption>
    </View>
  ));
}

/** One row of markers for competitions and one for injuries, below the columns of a chart. */
function EventMarkers({ periods, columns }) {
  return listMarkerTypes(periods).map((type) => (
    <View key={type} style={styles.row}>
      {listMarkerPositions(periods, COLLECTIONS_BY_TYPE[type], columns).map((x) => (
        <View key={x} style={[styles.marker, { left: x - MARKER_SIZE / 2 }]}>
          <Marker type={type} size={MARKER_SIZE} />
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { height: MARKER_SPACING },
  marker: { position: 'absolute' },
});

export default EventMarkers;
