import { usePreference } from '../../state/AccountContext';
import { useRoles } from '../../state/useRecords';
import AthleteHomeScreen from './AthleteHomeScreen';
import SquadScreen from '../coach/SquadScreen';

function HomeScreen() {
  const { isCoach } = useRoles();
  const [homeMode] = usePreference('homeMode');
  return isCoach && homeMode === 'coaching' ? <SquadScreen /> : <AthleteHomeScreen />;
}

export default HomeScreen;
