import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import AppShell from './src/components/AppShell';
import MissingConfigScreen from './src/screens/account/MissingConfigScreen';
import { createServices } from './src/services/createServices';
import { createDeviceServices } from './src/deviceServices';
import { initializeFirebase } from './src/services/firebase';
import { readFirebaseConfig } from './src/services/firebaseConfig';

function createRootElement() {
  const { config, missingVariables } = readFirebaseConfig();
  if (missingVariables.length > 0) {
    return (
      <AppShell>
        <MissingConfigScreen variables={missingVariables} />
      </AppShell>
    );
  }

  const { authPersistence, ...deviceServices } = createDeviceServices();
  const firebase = initializeFirebase(config, authPersistence);
  return <App services={createServices({ firebase, ...deviceServices })} />;
}

// The first Screen to mount hides the splash, so the first frame has content and the user's theme.
preventAutoHideAsync();

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
