import { LIMITS } from '../../../functions/domain/constants';
import { roundToMinutes } from '../../../functions/domain/records/session';
import { getElapsedMs, getManualDurationReason, MAX_PLAUSIBLE_HOURS } from '../../domain/timer';
import { useDurationSuggestions } from '../../hooks/session/useDurationSuggestions';
import { useTimerValue } from '../../hooks/session/useTimerValue';
import Button from '../Button';
import StatusLabel from '../StatusLabel';
import DurationField from './DurationField';

const MESSAGES = {
  overrun: `The timer ran for over ${MAX_PLAUSIBLE_HOURS} hours. How long did you really train?`,
  clockSetBack: 'The phone’s clock changed. How long did you really train?',
  alreadyEntered: 'Finish saves this duration, not the timer’s.',
};

function DurationQuestion({ session, reason, ...fieldProps }) {
  const { timer, values } = session;
  const suggestions = useDurationSuggestions(values, timer.start);
  const timedMin = useTimerValue(timer, (now) => roundToMinutes(getElapsedMs(timer, now) / 1000));
  return (
    <>
      <StatusLabel icon="time" tone="caution">
        {MESSAGES[reason]}
      </StatusLabel>
      <DurationField suggestions={suggestions} {...fieldProps} />
      {timedMin <= LIMITS.durationMin.max && reason !== 'clockSetBack' && (
        <Button
          variant="link"
          label={`Use the timer’s ${timedMin} min`}
          onPress={() => fieldProps.onChange(reason === 'overrun' ? String(timedMin) : '')}
        />
      )}
    </>
  );
}

/** Asks for the duration of the live `session` while its timer cannot give it. */
function ManualDuration({ session, ...fieldProps }) {
  const reason = useTimerValue(session.timer, (now) => getManualDurationReason(session, now));
  return reason && <DurationQuestion session={session} reason={reason} {...fieldProps} />;
}

export default ManualDuration;
