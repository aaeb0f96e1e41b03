import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLiveSession } from '../../hooks/session/useLiveSession';
import Button from '../Button';
import StartSheet from './StartSheet';

function StartButton() {
  const navigation = useNavigation();
  const hasLiveSession = useLiveSession(Boolean);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="pill"
        icon="play"
        label={hasLiveSession ? 'Back to session' : 'Start'}
        onPress={() => (hasLiveSession ? navigation.navigate('LiveSession') : setIsSheetOpen(true))}
      />
      {isSheetOpen && <StartSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export default StartButton;
