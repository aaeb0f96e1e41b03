import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import BeltCard from '../belt/BeltCard';
import BeltTile from '../belt/BeltTile';
import WeekCard from '../stats/WeekCard';

/** The belt and this week. */
function ProgressCards({ isSideBySide }) {
  const navigation = useNavigation();
  const openStats = () => navigation.navigate('Stats', { range: 'week' });

  if (isSideBySide) {
    return (
      <View style={layout.wrappingRow}>
        <BeltTile />
        <WeekCard isHalfWidth onPress={openStats} />
      </View>
    );
  }
  return (
    <>
      <BeltCard />
      <WeekCard onPress={openStats} />
    </>
  );
}

export default memo(ProgressCards);
