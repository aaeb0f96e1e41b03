import { Linking } from 'react-native';
import { useExclusiveAction } from '../hooks/ui/useExclusiveAction';
import Button from './Button';

function PhoneSettingsButton() {
  const openSettings = useExclusiveAction(() => Linking.openSettings());
  return <Button variant="compact" label="Open phone settings" onPress={openSettings} />;
}

export default PhoneSettingsButton;
