import { useNavigation } from '@react-navigation/native';
import { isResultDue } from '../../../functions/domain/competitions';
import { findUnloggedCompetition, getEffortPromptKey } from '../../domain/homePrompts';
import { useLiveSession } from '../../hooks/session/useLiveSession';
import { useAccount } from '../../state/AccountContext';
import { useToday } from '../../state/ClockContext';
import { useAnsweredPrompts } from '../../state/useAnsweredPrompts';
import { useIsDownloadingHistory, useRecords, useSessions } from '../../state/useRecords';
import { formatRecentDay } from '../../utils/dateText';
import { createCompetitionTemplate } from '../../utils/sessionValues';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import RecordRow from '../sync/RecordRow';

function ResultQuestion({ competition }) {
  const navigation = useNavigation();
  return (
    <RecordRow
      record={competition}
      icon="flag-outline"
      title={`How did ${competition.name} go?`}
      subtitle={`${formatRecentDay(competition.date, useToday())} · Add your result`}
      onPress={() => navigation.navigate('CompetitionForm', { recordId: competition.id })}
    />
  );
}

function EffortOffer({ competition, onDismiss }) {
  const navigation = useNavigation();
  const { records } = useAccount();

  function openSessionForm() {
    const template = createCompetitionTemplate(competition, records.getState());
    navigation.navigate('SessionForm', { template, date: competition.date });
  }

  return (
    <ActionRow
      leading={<Icon name="flag-outline" />}
      title="Log the day’s effort?"
      subtitle={competition.name}
    >
      <Button
        variant="compact"
        label="Log it"
        accessibleLabel="Log it as a session"
        onPress={openSessionForm}
      />
      <IconButton icon="close" tone="subtle" label="Don’t log the effort" onPress={onDismiss} />
    </ActionRow>
  );
}

/** From a competition's date, asks for its result, and then offers to log its effort as a session. */
function CompetitionPrompt({ changeLayout }) {
  const today = useToday();
  const competitions = useRecords('competitions');
  const sessions = useSessions();
  const hasLiveSession = useLiveSession(Boolean);
  const isDownloadingHistory = useIsDownloadingHistory();
  const [answeredKeys, markAnswered] = useAnsweredPrompts();

  const dueCompetition = competitions.find((candidate) => isResultDue(candidate, today));
  if (dueCompetition) return <ResultQuestion competition={dueCompetition} />;

  // The live session, or one that has not been downloaded yet, may be that effort.
  if (hasLiveSession || isDownloadingHistory) return null;
  const competition = findUnloggedCompetition({ competitions, sessions }, today, answeredKeys);
  if (!competition) return null;
  return (
    <EffortOffer
      competition={competition}
      onDismiss={() => changeLayout(() => markAnswered(getEffortPromptKey(competition)))}
    />
  );
}

export default CompetitionPrompt;
