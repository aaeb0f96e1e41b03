import { listHeaderOptions } from '../../utils/importText';
import ActivitySheet from './ActivitySheet';
import OptionSheet from './OptionSheet';
import TypicalRpeSheet from './TypicalRpeSheet';

/** The sheet for `subject`, which is { activity }, { column }, { question } or { isRpe: true }. */
function AnswerSheet({ subject, preview, onAnswer, onClose }) {
  const { activity, column, question, isRpe } = subject;
  if (activity) return <ActivitySheet activity={activity} onAnswer={onAnswer} onClose={onClose} />;
  if (isRpe) {
    return (
      <TypicalRpeSheet
        activities={preview.unratedActivities}
        onAnswer={onAnswer}
        onClose={onClose}
      />
    );
  }
  if (column) {
    return (
      <OptionSheet
        title={`${column.label} column`}
        options={listHeaderOptions(column, preview.headers)}
        value={column.index}
        onChange={(index) => onAnswer({ [column.id]: index })}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet
      title={question.text}
      options={question.options}
      value={question.value}
      onChange={(value) => onAnswer({ [question.id]: value })}
      onClose={onClose}
    />
  );
}

export default AnswerSheet;
