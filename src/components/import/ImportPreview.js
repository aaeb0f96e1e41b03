import { useState } from 'react';
import { compareValues } from '../../../functions/domain/math';
import { useImportPreview } from '../../hooks/import/useImportPreview';
import Button from '../Button';
import Screen from '../screen/Screen';
import ActivitiesCard from './ActivitiesCard';
import AnswerSheet from './AnswerSheet';
import BeltEffect from './BeltEffect';
import ColumnsCard from './ColumnsCard';
import FileError from './FileError';
import ImportSummary from './ImportSummary';
import PreviewFooter from './PreviewFooter';
import QuestionRow from './QuestionRow';
import RefusalsRow from './RefusalsRow';
import SampleSession from './SampleSession';

// Questions of these types are asked in the Columns and Activities cards.
const CARD_QUESTION_TYPES = ['column', 'rpe'];

/** Sorted by id, so that a question stays in its position once answered. */
function listFileQuestions({ questions, answeredQuestions }) {
  return [...questions, ...answeredQuestions]
    .filter(({ type }) => !CARD_QUESTION_TYPES.includes(type))
    .sort((first, second) => compareValues(first.id, second.id));
}

function ImportPreview({ title, file, onChooseFile, onImported }) {
  const { preview, addAnswers, importSessions, isImporting } = useImportPreview(file, onImported);
  const [subject, setSubject] = useState(null);
  const footer = (
    <PreviewFooter
      preview={preview}
      isImporting={isImporting}
      onAsk={setSubject}
      onChooseFile={onChooseFile}
      onImport={importSessions}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      {preview.error ? (
        <FileError fileName={file.name} message={preview.error} />
      ) : (
        <ImportSummary fileName={file.name} preview={preview} />
      )}
      {listFileQuestions(preview).map((question) => (
        <QuestionRow
          key={question.id}
          question={question}
          onPress={() => setSubject({ question })}
        />
      ))}
      <ColumnsCard preview={preview} onOpen={(column) => setSubject({ column })} />
      <ActivitiesCard
        preview={preview}
        onOpen={(activity) => setSubject({ activity })}
        onOpenRpe={() => setSubject({ isRpe: true })}
      />
      <SampleSession rows={preview.newRows} />
      {!preview.error && <RefusalsRow refusals={preview.refusals} />}
      {preview.newRows.length > 0 && <BeltEffect minutes={preview.minutes} />}
      {preview.status !== 'empty' && (
        <Button variant="link" label="Choose another file" onPress={onChooseFile} />
      )}
      {subject && (
        <AnswerSheet
          subject={subject}
          preview={preview}
          onAnswer={addAnswers}
          onClose={() => setSubject(null)}
        />
      )}
    </Screen>
  );
}

export default ImportPreview;
