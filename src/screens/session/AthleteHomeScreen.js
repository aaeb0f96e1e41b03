import Avatar from '../../components/account/Avatar';
import CheckInCard from '../../components/home/CheckInCard';
import CompetitionCountdown from '../../components/home/CompetitionCountdown';
import CompetitionPrompt from '../../components/home/CompetitionPrompt';
import DraftRows from '../../components/home/DraftRows';
import HomeBar from '../../components/home/HomeBar';
import HomeLinks from '../../components/home/HomeLinks';
import InjuryPrompt from '../../components/home/InjuryPrompt';
import InsightTeaser from '../../components/home/InsightTeaser';
import QuickLog from '../../components/home/QuickLog';
import RemovalNotice from '../../components/home/RemovalNotice';
import UnreadNoteRow from '../../components/home/UnreadNoteRow';
import ReminderOffer from '../../components/reminders/ReminderOffer';
import Screen from '../../components/screen/Screen';
import StartButtons from '../../components/session/StartButtons';
import SyncNotice from '../../components/sync/SyncNotice';
import { useLayoutChange } from '../../hooks/ui/useLayoutChange';
import { useNow } from '../../state/ClockContext';
import { useUser } from '../../state/useRecords';
import { getFirstName } from '../../utils/commonText';

function getDayPeriod(hour) {
  if (hour < 4 || hour >= 17) return 'Evening';
  return hour < 12 ? 'Morning' : 'Afternoon';
}

function Greeting() {
  const { displayName } = useUser();
  const firstName = getFirstName(displayName);
  const dayPeriod = getDayPeriod(new Date(useNow()).getHours());
  return <HomeBar title={`${dayPeriod}, ${firstName}`} leading={<Avatar name={displayName} />} />;
}

function AthleteHomeScreen() {
  const changeLayout = useLayoutChange();
  return (
    <Screen header={<Greeting />} footer={<StartButtons />}>
      <SyncNotice />
      <RemovalNotice changeLayout={changeLayout} />
      <DraftRows />
      <QuickLog changeLayout={changeLayout} />
      <UnreadNoteRow />
      <CompetitionPrompt changeLayout={changeLayout} />
      <InjuryPrompt changeLayout={changeLayout} />
      <CompetitionCountdown />
      <CheckInCard />
      <ReminderOffer />
      <InsightTeaser />
      <HomeLinks />
    </Screen>
  );
}

export default AthleteHomeScreen;
