import { useMemo } from 'react';
import Caption from '../../components/Caption';
import ListRow from '../../components/ListRow';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import KindIcon from '../../components/session/KindIcon';
import Text from '../../components/Text';
import { describeRow } from '../../utils/importText';
import { describeSessionSlot } from '../../utils/sessionText';

function renderDuplicate({ row, session }) {
  return (
    <ListRow
      accessible
      leading={<KindIcon kind={session.kind} />}
      title={`Row ${row.rowNumber}: ${row.activityName}`}
      subtitle={describeRow(row)}
    >
      <Caption>{`In your log: ${describeSessionSlot(session)}`}</Caption>
    </ListRow>
  );
}

function SkippedRowsScreen({ route }) {
  const { duplicates } = route.params;
  const items = useMemo(
    () => duplicates.map((duplicate) => ({ ...duplicate, key: duplicate.session.id })),
    [duplicates],
  );
  const header = (
    <Text tone="subtle">
      These rows are skipped. Each matches a session of the same day and kind, by its time or its
      minutes.
    </Text>
  );

  return (
    <Screen title="Already in your log" hasList>
      <List items={items} renderItem={renderDuplicate} header={header} />
    </Screen>
  );
}

export default SkippedRowsScreen;
