import { formatCount } from '../../../functions/domain/formatting';
import Button from '../Button';
import Caption from '../Caption';

const QUESTION_LABELS = {
  athlete: 'Choose the athlete',
  dateOrder: 'Choose the date order',
  durationUnit: 'Choose the time unit',
  distanceUnit: 'Choose the distance unit',
  year: 'Choose the year',
  activity: 'Choose the kind of session',
};

/** Returns the { label, subject } of the next thing to answer. `subject` is as AnswerSheet takes it. */
function findNextStep({ questions, columns }) {
  const question = questions.find(({ type }) => type !== 'rpe');
  if (!question) return { label: 'Give a typical RPE', subject: { isRpe: true } };
  const column = columns.find(({ id }) => id === question.id);
  if (column)
    return { label: `Choose the ${column.label.toLowerCase()} column`, subject: { column } };
  return { label: QUESTION_LABELS[question.type] ?? 'Answer the question', subject: { question } };
}

/** One answer can serve every RPE question, so those count once. */
function countQuestions(questions) {
  return new Set(questions.map(({ id, type }) => (type === 'rpe' ? type : id))).size;
}

/** The main action of a preview: Import, or what has to happen first. */
function PreviewFooter({ preview, isImporting, onAsk, onChooseFile, onImport }) {
  const { status, questions, newSessions } = preview;
  if (status === 'empty') return <Button label="Choose another file" onPress={onChooseFile} />;
  if (status === 'ready') {
    return (
      <Button
        label={`Import ${formatCount(newSessions.length, 'session')}`}
        isBusy={isImporting}
        onPress={onImport}
      />
    );
  }

  const { label, subject } = findNextStep(preview);
  return (
    <>
      <Caption
        isCentered
      >{`${formatCount(countQuestions(questions), 'question')} before you import`}</Caption>
      <Button label={label} onPress={() => onAsk(subject)} />
    </>
  );
}

export default PreviewFooter;
