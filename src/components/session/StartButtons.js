import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useLiveSession } from '../../hooks/session/useLiveSession';
import { layout } from '../../theme/layout';
import Button from '../Button';
import StartSheet from './StartSheet';

/** Log and Start. While a session is live, the way back to it takes the place of both. */
function StartButtons() {
  const navigation = useNavigation();
  const hasLiveSession = useLiveSession(Boolean);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={layout.wrappingRow}>
      {!hasLiveSession && (
        <Button
          variant="outlinePill"
          icon="add"
          label="Log"
          accessibleLabel="Log a session"
          onPress={() => navigation.navigate('SessionForm')}
        />
      )}
      <Button
        variant="pill"
        icon="play"
        label={hasLiveSession ? 'Back to session' : 'Start'}
        style={layout.grow}
        onPress={() => (hasLiveSession ? navigation.navigate('LiveSession') : setIsSheetOpen(true))}
      />
      {isSheetOpen && <StartSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export default StartButtons;
