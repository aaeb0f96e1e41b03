import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Button from '../Button';
import StatusLabel from '../StatusLabel';

function RestoredDraftNotice({ canStartOver }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  // Replacing the screen passes the discard guard, which asks and then removes the draft.
  return (
    <View style={layout.spacedRow}>
      <StatusLabel icon="time" tone="caution">
        Unsaved entry restored
      </StatusLabel>
      {canStartOver && (
        <Button
          variant="link"
          label="Start over"
          onPress={() => navigation.replace(name, params)}
        />
      )}
    </View>
  );
}

export default RestoredDraftNotice;
