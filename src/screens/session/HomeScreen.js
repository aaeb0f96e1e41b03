import { usePreference } from '../../state/AccountContext';
import { useRoles } from '../../state/useRecords';
import AthleteHomeScreen from './AthleteHomeScreen';

function HomeScreen() {
  const { isAthlete, isCoach } = useRoles();
  const [homeMode] = usePreference('homeMode');
  const showsSquad = !isAthlete || (isCoach && homeMode === 'coaching');
  if (!showsSquad) return <AthleteHomeScreen />;

  // Required here, so that an athlete's launch does not evaluate the coach's modules.
  const SquadScreen = require('../coach/SquadScreen').default;
  return <SquadScreen />;
}

export default HomeScreen;
