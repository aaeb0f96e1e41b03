import { View } from 'react-native';
import { DeleteAccountButton, SignOutButton } from '../../components/account/AccountActions';
import MembershipRow from '../../components/account/MembershipRow';
import SportsPicker from '../../components/account/SportsPicker';
import StopCoachingRow from '../../components/account/StopCoachingRow';
import ThemePicker from '../../components/account/ThemePicker';
import UnitsPicker from '../../components/account/UnitsPicker';
import ListRow from '../../components/ListRow';
import Overline from '../../components/Overline';
import RemindersRow from '../../components/reminders/RemindersRow';
import Screen from '../../components/screen/Screen';
import { useOpenRemedy } from '../../hooks/ui/useOpenRemedy';
import { useProfile, useRecordState, useUser } from '../../state/useRecords';
import { selectUnsyncedCount } from '../../state/useSyncState';
import { layout } from '../../theme/layout';
import { formatEntryCount } from '../../utils/commonText';

function AccountSettingsScreen({ navigation }) {
  const user = useUser();
  const profile = useProfile();
  const openRemedy = useOpenRemedy();
  const unsyncedCount = useRecordState(selectUnsyncedCount);
  const syncSummary =
    unsyncedCount === 0 ? 'Everything is synced' : `${formatEntryCount(unsyncedCount)} not synced`;
  const openExport = () => navigation.navigate('Export');

  return (
    <Screen title="Settings">
      <View style={layout.stack}>
        <ListRow
          icon="person-circle-outline"
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {profile && (
          <ListRow
            icon="ribbon-outline"
            title="Your grade"
            subtitle={user.grade || 'Add what your club awarded'}
            onPress={() => navigation.navigate('Grade')}
          />
        )}
        {profile && <RemindersRow />}
      </View>
      {profile && <SportsPicker />}
      <UnitsPicker />
      <ThemePicker />
      <View style={layout.stack}>
        <Overline role="heading">Teams and roles</Overline>
        {profile ? (
          <MembershipRow profile={profile} />
        ) : (
          <ListRow
            icon="fitness-outline"
            title="Become an athlete"
            subtitle="Log your own training too"
            onPress={() => navigation.navigate('StartingBelt')}
          />
        )}
        <ListRow
          icon="clipboard-outline"
          title={user.isCoach ? 'Create a team' : 'Become a coach'}
          subtitle="Get a code for your athletes to join with"
          onPress={() => navigation.navigate('TeamForm')}
        />
        {user.isCoach && <StopCoachingRow />}
      </View>
      <View style={layout.stack}>
        <Overline role="heading">Your data</Overline>
        {profile && (
          <ListRow
            icon="download-outline"
            title="Import a log"
            subtitle="From a spreadsheet or another app"
            onPress={() => navigation.navigate('Import')}
          />
        )}
        {profile && (
          <ListRow
            icon="share-outline"
            title="Export your data"
            subtitle="For a spreadsheet, or a full copy"
            onPress={openExport}
          />
        )}
        <ListRow
          icon="cloud-outline"
          title="Sync"
          subtitle={syncSummary}
          onPress={() => openRemedy(null)}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy"
          subtitle="What is stored, and who sees it"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
      <SignOutButton />
      <DeleteAccountButton isCoach={user.isCoach} onExport={profile && openExport} />
    </Screen>
  );
}

export default AccountSettingsScreen;
