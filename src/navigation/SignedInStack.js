import PromotionDialog from '../components/belt/PromotionDialog';
import LiveSessionScreen from '../screens/session/LiveSessionScreen';
import SessionSavedScreen from '../screens/session/SessionSavedScreen';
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

// The two screens of a timed session load at launch, so that Start and Finish never wait for a module.
const SCREENS = {
  Main: () => MainScreen,
  Athlete: () => require('../screens/coach/AthleteScreen').default,
  AthleteSession: () => require('../screens/coach/AthleteSessionScreen').default,
  Belt: () => require('../screens/progress/BeltScreen').default,
  ChangeEmail: () => require('../screens/account/ChangeEmailScreen').default,
  CheckIn: () => require('../screens/records/CheckInScreen').default,
  CheckIns: () => require('../screens/records/CheckInsScreen').default,
  CompetitionForm: () => require('../screens/records/CompetitionFormScreen').default,
  Competitions: () => require('../screens/records/CompetitionsScreen').default,
  Conflict: () => require('../screens/account/ConflictScreen').default,
  EditNote: () => require('../screens/coach/EditNoteScreen').default,
  EditProfile: () => require('../screens/account/EditProfileScreen').default,
  Export: () => require('../screens/account/ExportScreen').default,
  Focus: () => require('../screens/progress/FocusScreen').default,
  FocusBalance: () => require('../screens/progress/FocusBalanceScreen').default,
  Grade: () => require('../screens/progress/GradeScreen').default,
  Import: () => require('../screens/import/ImportScreen').default,
  Injuries: () => require('../screens/records/InjuriesScreen').default,
  InjuryForm: () => require('../screens/records/InjuryFormScreen').default,
  Insights: () => require('../screens/progress/InsightsScreen').default,
  JoinTeam: () => require('../screens/account/JoinTeamScreen').default,
  Journey: () => require('../screens/progress/JourneyScreen').default,
  LiveSession: () => LiveSessionScreen,
  Outbox: () => require('../screens/account/OutboxScreen').default,
  Privacy: () => require('../screens/account/PrivacyScreen').default,
  RefusedRows: () => require('../screens/import/RefusedRowsScreen').default,
  Reminders: () => require('../screens/account/RemindersScreen').default,
  SessionDetail: () => require('../screens/session/SessionDetailScreen').default,
  SessionForm: () => require('../screens/session/SessionFormScreen').default,
  SessionSaved: () => SessionSavedScreen,
  Settings: () => require('../screens/account/AccountSettingsScreen').default,
  ShareCard: () => require('../screens/progress/ShareCardScreen').default,
  SkippedRows: () => require('../screens/import/SkippedRowsScreen').default,
  StartingBelt: () => require('../screens/progress/StartingBeltScreen').default,
  Team: () => require('../screens/coach/TeamScreen').default,
  TeamForm: () => require('../screens/coach/TeamFormScreen').default,
  TrophyRoom: () => require('../screens/progress/TrophyRoomScreen').default,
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
