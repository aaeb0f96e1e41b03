import { useNavigation } from '@react-navigation/native';
import Avatar from '../../components/account/Avatar';
import BeltCard from '../../components/belt/BeltCard';
import CheckInCard from '../../components/home/CheckInCard';
import HomeBar from '../../components/home/HomeBar';
import HomeLinks from '../../components/home/HomeLinks';
import InsightTeaser from '../../components/home/InsightTeaser';
import UsualSessionCard from '../../components/home/UsualSessionCard';
import Screen from '../../components/screen/Screen';
import StartButton from '../../components/session/StartButton';
import WeekCard from '../../components/stats/WeekCard';
import SyncNotice from '../../components/sync/SyncNotice';
import { useNow } from '../../state/ClockContext';
import { useUser } from '../../state/useRecords';

function getDayPeriod(hour) {
  if (hour < 4 || hour >= 17) return 'Evening';
  return hour < 12 ? 'Morning' : 'Afternoon';
}

function Greeting() {
  const { displayName } = useUser();
  const [firstName] = displayName.split(/\s/);
  const dayPeriod = getDayPeriod(new Date(useNow()).getHours());
  return <HomeBar title={`${dayPeriod}, ${firstName}`} leading={<Avatar name={displayName} />} />;
}

function AthleteHomeScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<Greeting />} footer={<StartButton />}>
      <SyncNotice />
      <BeltCard />
      <WeekCard onPress={() => navigation.navigate('Stats')} />
      <UsualSessionCard />
      <CheckInCard />
      <InsightTeaser />
      <HomeLinks />
    </Screen>
  );
}

export default AthleteHomeScreen;
