import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DemoLogins from './DemoLogins';

/** Lays out the app and, while signed out, the demo logins next to it. */
function DevFrame({ auth, children }) {
  const [isSignedOut, setIsSignedOut] = useState(false);
  useEffect(() => auth.subscribeToAccount((account) => setIsSignedOut(account === null)), [auth]);

  return (
    <SafeAreaProvider>
      {isSignedOut && <DemoLogins auth={auth} />}
      <View style={styles.app}>{children}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});

export default DevFrame;
