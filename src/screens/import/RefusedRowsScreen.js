import { useMemo } from 'react';
import Card from '../../components/Card';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { describeRefusal } from '../../utils/importText';

function renderRefusal(refusal) {
  return (
    <Card isCompact>
      <Text>{describeRefusal(refusal)}</Text>
    </Card>
  );
}

function RefusedRowsScreen({ route }) {
  const { refusals } = route.params;
  const items = useMemo(
    () => refusals.map((refusal, index) => ({ ...refusal, key: String(index) })),
    [refusals],
  );
  const header = (
    <Text tone="subtle">
      These rows are left out. To add them, correct the file and import it again: only what is new
      is added.
    </Text>
  );

  return (
    <Screen title="Can’t be read" hasList>
      <List items={items} renderItem={renderRefusal} header={header} />
    </Screen>
  );
}

export default RefusedRowsScreen;
