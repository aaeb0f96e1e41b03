import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DEMO_LOGINS } from './demo/logins.mjs';

// The width at which the panel fits beside the centred phone frame of public/index.html.
const PANEL_MIN_WINDOW_WIDTH = 900;

function DemoLogins({ auth }) {
  const [errorMessage, setErrorMessage] = useState(null);
  const { width } = useWindowDimensions();
  const isPanel = Platform.OS === 'web' && width >= PANEL_MIN_WINDOW_WIDTH;

  async function signIn({ email, password }) {
    setErrorMessage(null);
    try {
      await auth.signIn({ email, password });
    } catch (error) {
      setErrorMessage(`Sign-in as ${email} failed: ${error.message}`);
    }
  }

  return (
    <SafeAreaView edges={['top']} style={isPanel ? styles.panel : styles.bar} testID="demo-logins">
      <View style={isPanel ? styles.column : styles.row}>
        <Text style={styles.caption}>{isPanel ? 'Demo logins' : 'Demo'}</Text>
        {Object.values(DEMO_LOGINS).map((login) => (
          <Pressable
            key={login.email}
            role="button"
            aria-label={`Demo login: ${login.label}`}
            onPress={() => signIn(login)}
            style={({ pressed }) => [
              isPanel ? styles.panelButton : styles.barButton,
              pressed && styles.pressed,
            ]}
          >
            <Text style={styles.label}>{login.label}</Text>
            {isPanel && <Text style={styles.caption}>{login.email}</Text>}
          </Pressable>
        ))}
      </View>
      {errorMessage && (
        <Text role="alert" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </SafeAreaView>
  );
}

// Neutral greys in every theme, so that the logins do not read as part of the app.
const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 24, left: '100%', width: 210, marginLeft: 24 },
  column: { gap: 8 },
  panelButton: { gap: 2, padding: 12, borderRadius: 10, backgroundColor: '#3A3D44' },
  bar: { paddingHorizontal: 12, backgroundColor: '#3A3D44' },
  row: { flexDirection: 'row', alignItems: 'center' },
  barButton: { flexGrow: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  label: { color: '#FFFFFF', fontSize: 14, fontWeight: '600' },
  caption: { color: '#D5D8DE', fontSize: 12 },
  error: { color: '#FFC2C2', fontSize: 12, paddingVertical: 8 },
});

export default DemoLogins;
