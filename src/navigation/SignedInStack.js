import PromotionDialog from '../components/belt/PromotionDialog';
import AccountSettingsScreen from '../screens/AccountSettingsScreen';
import AthleteScreen from '../screens/AthleteScreen';
import AthleteSessionScreen from '../screens/AthleteSessionScreen';
import BeltScreen from '../screens/BeltScreen';
import CheckInScreen from '../screens/CheckInScreen';
import CompetitionFormScreen from '../screens/CompetitionFormScreen';
import CompetitionsScreen from '../screens/CompetitionsScreen';
import EditProfileScreen from '../screens/EditProfileScreen';
import FocusBalanceScreen from '../screens/FocusBalanceScreen';
import FocusScreen from '../screens/FocusScreen';
import InjuriesScreen from '../screens/InjuriesScreen';
import InjuryFormScreen from '../screens/InjuryFormScreen';
import InsightsScreen from '../screens/InsightsScreen';
import JoinTeamScreen from '../screens/JoinTeamScreen';
import JourneyScreen from '../screens/JourneyScreen';
import LiveSessionScreen from '../screens/LiveSessionScreen';
import OutboxScreen from '../screens/OutboxScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import SessionDetailScreen from '../screens/SessionDetailScreen';
import SessionFormScreen from '../screens/SessionFormScreen';
import SessionSavedScreen from '../screens/SessionSavedScreen';
import ShareCardScreen from '../screens/ShareCardScreen';
import StartingBeltScreen from '../screens/StartingBeltScreen';
import TeamFormScreen from '../screens/TeamFormScreen';
import TeamScreen from '../screens/TeamScreen';
import TrophyRoomScreen from '../screens/TrophyRoomScreen';
import { useFailureToasts } from '../state/useFailureToasts';
import { useTimeZoneRefresh } from '../state/useTimeZoneRefresh';
import MainTabs from './MainTabs';
import StackNavigator from './StackNavigator';

const SCREENS = {
  Main: MainTabs,
  Athlete: AthleteScreen,
  AthleteSession: AthleteSessionScreen,
  Belt: BeltScreen,
  CheckIn: CheckInScreen,
  CompetitionForm: CompetitionFormScreen,
  Competitions: CompetitionsScreen,
  EditProfile: EditProfileScreen,
  Focus: FocusScreen,
  FocusBalance: FocusBalanceScreen,
  Injuries: InjuriesScreen,
  InjuryForm: InjuryFormScreen,
  Insights: InsightsScreen,
  JoinTeam: JoinTeamScreen,
  Journey: JourneyScreen,
  LiveSession: LiveSessionScreen,
  Outbox: OutboxScreen,
  Privacy: PrivacyScreen,
  SessionDetail: SessionDetailScreen,
  SessionForm: SessionFormScreen,
  SessionSaved: SessionSavedScreen,
  Settings: AccountSettingsScreen,
  ShareCard: ShareCardScreen,
  StartingBelt: StartingBeltScreen,
  Team: TeamScreen,
  TeamForm: TeamFormScreen,
  TrophyRoom: TrophyRoomScreen,
};

function SignedInStack({ isNewCoach }) {
  useFailureToasts();
  useTimeZoneRefresh();
  return (
    <>
      <StackNavigator screens={SCREENS} pushedRoute={isNewCoach && { name: 'TeamForm' }} />
      <PromotionDialog />
    </>
  );
}

export default SignedInStack;
