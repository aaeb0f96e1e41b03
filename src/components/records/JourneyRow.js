import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { formatInjurySite } from '../../../functions/domain/formatting';
import { KIND_LABELS } from '../../../functions/domain/labels';
import { useRecordState } from '../../state/useRecords';
import { formatTrainingBelt, formatTrainingHours } from '../../utils/beltText';
import { describeResult } from '../../utils/competitionText';
import { formatDate } from '../../utils/dateText';
import { getSessionTitle } from '../../utils/sessionText';
import BeltIcon from '../belt/BeltIcon';
import MilestoneIcon from '../belt/MilestoneIcon';
import Icon from '../Icon';
import ListRow from '../ListRow';
import KindIcon from '../session/KindIcon';
import PlacingIcon from './PlacingIcon';

/** Returns null if the title would only repeat the kind. */
function describeFirstSession(session) {
  const title = getSessionTitle(session);
  return title === KIND_LABELS[session.kind] ? null : title;
}

// `session`, `competition` and `injury` are undefined until a new phone has downloaded them.
const PRESENTERS = {
  promotion: ({ event }) => ({
    icon: <BeltIcon belt={event.belt} />,
    title: `${formatTrainingBelt(event.belt)} earned`,
    detail: 'Promotion',
  }),
  milestone: ({ event }) => ({
    icon: <MilestoneIcon />,
    title: formatTrainingHours(event.hours),
    detail: 'Milestone',
  }),
  first_session: ({ event, session }) => ({
    icon: <KindIcon kind={event.kind} />,
    title: `First ${event.kind} session`,
    detail: session && describeFirstSession(session),
  }),
  competition: ({ competition }) => ({
    icon: <PlacingIcon placing={competition?.placing} />,
    title: competition?.name ?? 'Competition',
    detail: competition && describeResult(competition),
  }),
  injury_healed: ({ injury }) => ({
    icon: <Icon name="bandage" size={26} tone="good" />,
    title: 'Back from injury',
    detail: injury && formatInjurySite(injury),
  }),
};

/** Returns { competition }, { injury } or { session }. The longest collection is searched last. */
function selectEventRecord({ sessions, competitions, injuries }, { refId }) {
  const findRecord = (records) => records.find(({ id }) => id === refId);
  const competition = findRecord(competitions);
  if (competition) return { competition };
  const injury = findRecord(injuries);
  return injury ? { injury } : { session: findRecord(sessions) };
}

/** Returns the { name, params } of the screen of an event's record, or null without the record. */
function getRecordRoute({ session, competition, injury }) {
  if (session) return { name: 'SessionDetail', params: { sessionId: session.id } };
  if (competition) return { name: 'CompetitionForm', params: { recordId: competition.id } };
  if (injury) return { name: 'InjuryForm', params: { recordId: injury.id } };
  return null;
}

/** A promotion or a milestone opens the record that earned it. */
function JourneyRow({ event }) {
  const navigation = useNavigation();
  const { session, competition, injury } = useRecordState(
    useShallow((state) => selectEventRecord(state, event)),
  );
  const { icon, title, detail } = PRESENTERS[event.type]({ event, session, competition, injury });
  const route = getRecordRoute({ session, competition, injury });
  return (
    <ListRow
      accessible
      leading={<View style={styles.icon}>{icon}</View>}
      title={title}
      subtitle={[formatDate(event.date), detail].filter(Boolean).join(' · ')}
      onPress={route && (() => navigation.navigate(route.name, route.params))}
    />
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', width: 44 },
});

export default JourneyRow;
