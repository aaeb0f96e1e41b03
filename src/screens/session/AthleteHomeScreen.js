import Avatar from '../../components/account/Avatar';
import CheckInCard from '../../components/home/CheckInCard';
import CompetitionCountdown from '../../components/home/CompetitionCountdown';
import CompetitionPrompt from '../../components/home/CompetitionPrompt';
import DraftRows from '../../components/home/DraftRows';
import HomeBar from '../../components/home/HomeBar';
import HomeLinks from '../../components/home/HomeLinks';
import InjuryPrompt from '../../components/home/InjuryPrompt';
import InsightTeaser from '../../components/home/InsightTeaser';
import LoggedSessionRow from '../../components/home/LoggedSessionRow';
import ProgressCards from '../../components/home/ProgressCards';
import RemovalNotice from '../../components/home/RemovalNotice';
import UnreadNoteRow from '../../components/home/UnreadNoteRow';
import UsualSessionCard from '../../components/home/UsualSessionCard';
import ReminderOffer from '../../components/reminders/ReminderOffer';
import Screen from '../../components/screen/Screen';
import StartButtons from '../../components/session/StartButtons';
import SyncNotice from '../../components/sync/SyncNotice';
import TouchGuard from '../../components/TouchGuard';
import { useQuickLog } from '../../hooks/session/useQuickLog';
import { useLayoutChange } from '../../hooks/ui/useLayoutChange';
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
  const { changeLayout, layoutChangeCount } = useLayoutChange();
  const quickLog = useQuickLog(changeLayout);
  const { slot, savedSession } = quickLog;
  return (
    <>
      <Screen header={<Greeting />} footer={<StartButtons />}>
        <SyncNotice />
        <RemovalNotice changeLayout={changeLayout} />
        <DraftRows />
        {savedSession && <LoggedSessionRow session={savedSession} onUndo={quickLog.undoSave} />}
        {slot && <UsualSessionCard quickLog={quickLog} />}
        <ProgressCards isSideBySide={Boolean(slot)} />
        <UnreadNoteRow />
        <CompetitionPrompt changeLayout={changeLayout} />
        <InjuryPrompt changeLayout={changeLayout} />
        <CompetitionCountdown />
        <CheckInCard />
        {!slot && <ReminderOffer />}
        <InsightTeaser />
        <HomeLinks />
      </Screen>
      {layoutChangeCount > 0 && <TouchGuard key={layoutChangeCount} />}
    </>
  );
}

export default AthleteHomeScreen;
