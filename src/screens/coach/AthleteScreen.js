import { useCallback, useState } from 'react';
import AthleteStatsTab from '../../components/coach/AthleteStatsTab';
import AthleteStatus from '../../components/coach/AthleteStatus';
import {
  CalendarTab,
  CompetitionsTab,
  InjuriesTab,
  SessionsTab,
} from '../../components/coach/AthleteTabs';
import ConnectionNotice from '../../components/coach/ConnectionNotice';
import MembershipGate from '../../components/coach/MembershipGate';
import Screen from '../../components/screen/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';

const TABS = {
  Sessions: SessionsTab,
  Calendar: CalendarTab,
  Stats: AthleteStatsTab,
  Injuries: InjuriesTab,
  Competitions: CompetitionsTab,
};
const TAB_OPTIONS = Object.keys(TABS).map((name) => ({ value: name, label: name }));
const NARROW_TAB_OPTIONS = TAB_OPTIONS.map((option) =>
  option.value === 'Competitions'
    ? { ...option, label: 'Comps', accessibleLabel: option.label }
    : option,
);

/** A coach's read-only view of one athlete. */
function AthleteScreen({ navigation, route }) {
  const { athleteId, initialTabName = 'Sessions' } = route.params;
  const [tabName, setTabName] = useState(initialTabName);
  const openSession = useCallback(
    (sessionId) => navigation.navigate('AthleteSession', { athleteId, sessionId }),
    [navigation, athleteId],
  );
  const isNarrow = useIsNarrow();
  const ActiveTab = TABS[tabName];

  return (
    <MembershipGate athleteId={athleteId}>
      {(profile) => (
        <Screen title={profile.displayName} hasList>
          <ConnectionNotice />
          <ActiveTab
            athleteId={athleteId}
            utcOffsetMin={profile.utcOffsetMin}
            onOpenSession={openSession}
            header={
              <>
                <AthleteStatus profile={profile} />
                <SegmentedControl
                  label="Records"
                  options={isNarrow ? NARROW_TAB_OPTIONS : TAB_OPTIONS}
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
