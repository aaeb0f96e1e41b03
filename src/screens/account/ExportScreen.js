import { View } from 'react-native';
import ExportNotices from '../../components/account/ExportNotices';
import Caption from '../../components/Caption';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Overline from '../../components/Overline';
import Screen from '../../components/screen/Screen';
import HistoryLoadingState from '../../components/sync/HistoryLoadingState';
import Text from '../../components/Text';
import { useExport } from '../../hooks/account/useExport';
import { useIsHistoryComplete, useRecordState } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { formatEntryCount } from '../../utils/commonText';

const TITLE = 'Export your data';
const CSV_FILES = [
  { collection: 'sessions', title: 'Sessions', icon: 'list-outline' },
  { collection: 'checkIns', title: 'Check-ins', icon: 'heart-outline' },
  { collection: 'injuries', title: 'Injuries', icon: 'bandage-outline' },
  { collection: 'competitions', title: 'Competitions', icon: 'podium-outline' },
];
const JSON_FILE = { title: 'Everything', icon: 'archive-outline' };

function FileRow({ file, subtitle, onExport }) {
  return (
    <ListRow
      icon={file.icon}
      title={file.title}
      subtitle={subtitle}
      accessibilityHint="Opens the share sheet"
      trailing={<Icon name="share-outline" tone="subtle" />}
      onPress={() => onExport(file)}
    />
  );
}

function CsvRow({ file, onExport }) {
  const entryCount = useRecordState((state) => state[file.collection].length);
  if (entryCount === 0) {
    const icon = <Icon name={file.icon} tone="subtle" />;
    return <ListRow leading={icon} title={file.title} subtitle="Nothing to export yet" />;
  }
  const subtitle = `${formatEntryCount(entryCount)} · CSV`;
  return <FileRow file={file} subtitle={subtitle} onExport={onExport} />;
}

function ExportScreen() {
  const exportFile = useExport();

  if (!useIsHistoryComplete()) {
    return (
      <Screen title={TITLE}>
        <Text tone="subtle">You can export once your whole history is on this phone.</Text>
        <HistoryLoadingState />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      <ExportNotices />
      <View style={layout.stack}>
        <Overline role="heading">For a spreadsheet</Overline>
        {CSV_FILES.map((file) => (
          <CsvRow key={file.collection} file={file} onExport={exportFile} />
        ))}
      </View>
      <View style={layout.stack}>
        <Overline role="heading">A full copy</Overline>
        <FileRow file={JSON_FILE} subtitle="Coach notes included · JSON" onExport={exportFile} />
      </View>
      <Caption>These files hold health details. Anyone you send them to can read them.</Caption>
    </Screen>
  );
}

export default ExportScreen;
