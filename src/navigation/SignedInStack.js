import PromotionDialog from '../components/belt/PromotionDialog';
import AccountSettingsScreen from '../screens/account/AccountSettingsScreen';
import ChangeEmailScreen from '../screens/account/ChangeEmailScreen';
import ConflictScreen from '../screens/account/ConflictScreen';
import AthleteScreen from '../screens/coach/AthleteScreen';
import AthleteSessionScreen from '../screens/coach/AthleteSessionScreen';
import BeltScreen from '../screens/progress/BeltScreen';
import CheckInScreen from '../screens/records/CheckInScreen';
import CheckInsScreen from '../screens/records/CheckInsScreen';
import CompetitionFormScreen from '../screens/records/CompetitionFormScreen';
import CompetitionsScreen from '../screens/records/CompetitionsScreen';
import EditNoteScreen from '../screens/coach/EditNoteScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import ExportScreen from '../screens/account/ExportScreen';
import FocusBalanceScreen from '../screens/progress/FocusBalanceScreen';
import FocusScreen from '../screens/progress/FocusScreen';
import GradeScreen from '../screens/progress/GradeScreen';
import ImportScreen from '../screens/import/ImportScreen';
import InjuriesScreen from '../screens/records/InjuriesScreen';
import InjuryFormScreen from '../screens/records/InjuryFormScreen';
import InsightsScreen from '../screens/progress/InsightsScreen';
import JoinTeamScreen from '../screens/account/JoinTeamScreen';
import JourneyScreen from '../screens/progress/JourneyScreen';
import LiveSessionScreen from '../screens/session/LiveSessionScreen';
import OutboxScreen from '../screens/account/OutboxScreen';
import PrivacyScreen from '../screens/account/PrivacyScreen';
import RefusedRowsScreen from '../screens/import/RefusedRowsScreen';
import RemindersScreen from '../screens/account/RemindersScreen';
import SessionDetailScreen from '../screens/session/SessionDetailScreen';
import SessionFormScreen from '../screens/session/SessionFormScreen';
import SessionSavedScreen from '../screens/session/SessionSavedScreen';
import ShareCardScreen from '../screens/progress/ShareCardScreen';
import SkippedRowsScreen from '../screens/import/SkippedRowsScreen';
import StartingBeltScreen from '../screens/progress/StartingBeltScreen';
import TeamFormScreen from '../screens/coach/TeamFormScreen';
import TeamScreen from '../screens/coach/TeamScreen';
import TrophyRoomScreen from '../screens/progress/TrophyRoomScreen';
import { useEmailStatusRefresh } from '../hooks/account/useEmailStatusRefresh';
import { useLiveSessionMonitor } from '../hooks/session/useLiveSessionMonitor';
import { useTimeZoneRefresh } from '../hooks/ui/useTimeZoneRefresh';
import MainTabs from './MainTabs';
import StackNavigator from './StackNavigator';
import { useReminderTaps } from './useReminderTaps';

/** The root of the stack, which stays mounted below every other screen. */
function MainScreen() {
  useReminderTaps();
  return <MainTabs />;
}

const SCREENS = {
  Main: MainScreen,
  Athlete: AthleteScreen,
  AthleteSession: AthleteSessionScreen,
  Belt: BeltScreen,
  ChangeEmail: ChangeEmailScreen,
  CheckIn: CheckInScreen,
  CheckIns: CheckInsScreen,
  CompetitionForm: CompetitionFormScreen,
  Competitions: CompetitionsScreen,
  Conflict: ConflictScreen,
  EditNote: EditNoteScreen,
  EditProfile: EditProfileScreen,
  Export: ExportScreen,
  Focus: FocusScreen,
  FocusBalance: FocusBalanceScreen,
  Grade: GradeScreen,
  Import: ImportScreen,
  Injuries: InjuriesScreen,
  InjuryForm: InjuryFormScreen,
  Insights: InsightsScreen,
  JoinTeam: JoinTeamScreen,
  Journey: JourneyScreen,
  LiveSession: LiveSessionScreen,
  Outbox: OutboxScreen,
  Privacy: PrivacyScreen,
  RefusedRows: RefusedRowsScreen,
  Reminders: RemindersScreen,
  SessionDetail: SessionDetailScreen,
  SessionForm: SessionFormScreen,
  SessionSaved: SessionSavedScreen,
  Settings: AccountSettingsScreen,
  ShareCard: ShareCardScreen,
  SkippedRows: SkippedRowsScreen,
  StartingBelt: StartingBeltScreen,
  Team: TeamScreen,
  TeamForm: TeamFormScreen,
  TrophyRoom: TrophyRoomScreen,
};

function SignedInStack({ isNewCoach }) {
  useTimeZoneRefresh();
  useLiveSessionMonitor();
  useEmailStatusRefresh();
  return (
    <>
      <StackNavigator screens={SCREENS} pushedRoute={isNewCoach && { name: 'TeamForm' }} />
      <PromotionDialog />
    </>
  );
}

export default SignedInStack;
