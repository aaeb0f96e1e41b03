import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import FileError from '../../components/import/FileError';
import ImportGuide from '../../components/import/ImportGuide';
import ImportPreview from '../../components/import/ImportPreview';
import PastImports from '../../components/import/PastImports';
import ListRow from '../../components/ListRow';
import Screen from '../../components/screen/Screen';
import HistoryLoadingState from '../../components/sync/HistoryLoadingState';
import TouchGuard from '../../components/TouchGuard';
import { useLogFile } from '../../hooks/import/useLogFile';
import { useIsHistoryComplete } from '../../state/useRecords';

const TITLE = 'Import a log';

function ImportScreen() {
  const { file, chooseFile, isChoosing, clearFile } = useLogFile();
  const isHistoryComplete = useIsHistoryComplete();

  if (!isHistoryComplete) {
    return (
      <Screen title={TITLE}>
        <ListRow
          icon="cloud-download-outline"
          title="Your history comes first"
          subtitle="An import needs all of it on this phone, so that nothing is added twice."
        />
        <HistoryLoadingState />
      </Screen>
    );
  }
  if (file?.table) {
    return (
      <ImportPreview
        key={file.pickedAt}
        title={TITLE}
        file={file}
        onChooseFile={chooseFile}
        onImported={clearFile}
      />
    );
  }

  const introduction = (
    <EmptyState
      icon="download-outline"
      title="Bring your history"
      message="Past sessions count towards your stats, your usual week and your training belt."
    />
  );
  // This button takes the position of Import, so it must not get the second tap of a double tap.
  const footer = (
    <>
      <Button label="Choose a file" isBusy={isChoosing} onPress={chooseFile} />
      <TouchGuard />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {file && <FileError fileName={file.name} message={file.error} />}
      <PastImports emptyState={!file && introduction} />
      <ImportGuide />
    </Screen>
  );
}

export default ImportScreen;
