import { useCallback, useState } from 'react';
import {
  CalendarTab,
  CompetitionsTab,
  InjuriesTab,
  SessionsTab,
} from '../../components/coach/AthleteTabs';
import LatestCheckInCard from '../../components/coach/LatestCheckInCard';
import MembershipGate from '../../components/coach/MembershipGate';
import Screen from '../../components/screen/Screen';
import SegmentedControl from '../../components/SegmentedControl';

const TABS = {
  Sessions: SessionsTab,
  Calendar: CalendarTab,
  Injuries: InjuriesTab,
  Competitions: CompetitionsTab,
};
const TAB_OPTIONS = Object.keys(TABS).map((name) => ({ value: name, label: name }));

/** A coach's read-only view of one athlete. */
function AthleteScreen({ navigation, route }) {
  const { athleteId } = route.params;
  const [tabName, setTabName] = useState('Sessions');
  const openSession = useCallback(
    (sessionId) => navigation.navigate('AthleteSession', { athleteId, sessionId }),
    [navigation, athleteId],
  );
  const ActiveTab = TABS[tabName];

  return (
    <MembershipGate athleteId={athleteId}>
      {(profile) => (
        <Screen title={profile.displayName} hasList>
          <ActiveTab
            athleteId={athleteId}
            onOpenSession={openSession}
            header={
              <>
                <LatestCheckInCard profile={profile} />
                <SegmentedControl
                  label="Records"
                  options={TAB_OPTIONS}
                  value={tabName}
                  onChange={setTabName}
                />
              </>
            }
          />
        </Screen>
      )}
    </MembershipGate>
  );
}

export default AthleteScreen;
