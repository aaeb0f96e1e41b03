import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import VersionField from '../../components/sync/VersionField';
import Text from '../../components/Text';
import { useConflictForm } from '../../hooks/form/useConflictForm';
import { useRecordState } from '../../state/useRecords';
import { describeFailure } from '../../utils/failureText';
import { getRecordTitle } from '../../utils/recordText';

function ConflictForm({ item }) {
  const form = useConflictForm(item);
  const submitError = form.submitError ?? form.errors.choices;

  return (
    <Screen title="Choose a version" footer={<FormFooter form={{ ...form, submitError }} />}>
      <View>
        <Text role="heading" variant="heading">
          {getRecordTitle(item.collection, item.record)}
        </Text>
        <Text tone="subtle">
          {describeFailure(item)}
          {form.hasTwoEdits && ' Everything else was combined.'}
        </Text>
      </View>
      {form.fields.map(({ name, ...field }) => (
        <VersionField key={name} {...field} {...form.bindField(name)} />
      ))}
    </Screen>
  );
}

/** Closes once the conflict of the outbox item `itemKey` is resolved, here or by the other phone. */
function ConflictScreen({ navigation, route }) {
  const item = useRecordState(({ outboxItems }) =>
    outboxItems.find(
      ({ key, failure }) => key === route.params.itemKey && failure?.reason === 'conflict',
    ),
  );
  const shouldClose = useIsFocused() && !item;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  // A new version from the other phone clears the choices, which were made on the previous one.
  return item && <ConflictForm key={item.failure.writeTime} item={item} />;
}

export default ConflictScreen;
