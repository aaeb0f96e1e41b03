import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Card from '../Card';
import Text from '../Text';

/** Why a whole file was refused. */
function FileError({ fileName, message }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Card title={fileName} isInvalid>
      <Text variant="bodyStrong">This file can’t be imported</Text>
      <Text role="alert" tone="subtle">
        {message}
      </Text>
    </Card>
  );
}

export default FileError;
