import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

const TILES = [
  { screenName: 'Journey', icon: 'trail-sign-outline', label: 'Journey' },
  { screenName: 'TrophyRoom', icon: 'trophy-outline', label: 'Trophy\nroom' },
  { screenName: 'ShareCard', icon: 'share-social-outline', label: 'Share\ncard' },
  { screenName: 'Insights', icon: 'bulb-outline', label: 'Insights' },
  { screenName: 'Injuries', icon: 'bandage-outline', label: 'Injuries' },
];

const WIDE_TILES = [
  { screenName: 'FocusBalance', icon: 'barbell-outline', label: 'Focus balance' },
  { screenName: 'Competitions', icon: 'podium-outline', label: 'Competitions' },
  { screenName: 'CheckIns', icon: 'heart-outline', label: 'Check-ins' },
];

function TileRow({ tiles, tileStyle }) {
  const navigation = useNavigation();
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      {tiles.map(({ screenName, icon, label }) => (
        <Card
          key={screenName}
          isCompact
          style={[styles.tile, tileStyle]}
          onPress={() => navigation.navigate(screenName)}
        >
          <Icon name={icon} size={24} />
          <Text variant="caption" isCentered>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

function HomeLinks() {
  return (
    <View style={styles.row}>
      <TileRow tiles={TILES} tileStyle={styles.narrowTile} />
      <TileRow tiles={WIDE_TILES} tileStyle={styles.wideTile} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 2,
  },
  narrowTile: { minWidth: '18%' },
  wideTile: { minWidth: '31%' },
});

export default HomeLinks;
