import { View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { createStart } from '../../domain/sessionTime';
import { useUndoImport } from '../../hooks/import/useUndoImport';
import { useToday } from '../../state/ClockContext';
import { useIsOnline } from '../../state/ServicesContext';
import { useIsUnreachable } from '../../state/useSyncState';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import { describeImportStatus } from '../../utils/importStatusText';
import { formatStartTime } from '../../utils/sessionText';
import Button from '../Button';
import Caption from '../Caption';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import ImportFailures from './ImportFailures';

/** An entry of useImports, with its progress and Undo. */
function ImportCard({ pastImport }) {
  const { createdAt, sessionCount, removableCount, failedCount, pendingRemovalCount } = pastImport;
  const undoImport = useUndoImport(pastImport);
  const connection = { isOnline: useIsOnline(), isUnreachable: useIsUnreachable() };
  const status = describeImportStatus(pastImport, connection);
  const start = createStart(createdAt);
  const timeText = `${formatDay(start.localDate, useToday())} ${formatStartTime(start)}`;
  const title =
    pendingRemovalCount > 0 ? 'Import undone' : `${formatCount(sessionCount, 'session')} imported`;

  return (
    <Card isCompact isInvalid={failedCount > 0}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Caption>{timeText}</Caption>
        </View>
        {removableCount > 0 && (
          <Button
            variant="compact"
            label="Undo"
            accessibleLabel={`Undo: ${title}, ${timeText}`}
            onPress={undoImport}
          />
        )}
      </View>
      {status?.progress !== undefined && <ProgressBar progress={status.progress} />}
      {status && <StatusLabel icon={status.icon}>{status.message}</StatusLabel>}
      {failedCount > 0 && <ImportFailures pastImport={pastImport} />}
    </Card>
  );
}

export default ImportCard;
