import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsForeground() {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}
