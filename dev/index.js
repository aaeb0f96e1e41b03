import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import { createServices } from '../src/services/createServices';
import { createDeviceServices } from '../src/deviceServices';
import { createBrowserServices } from './browser/browserServices';
import DevFrame from './DevFrame';
import { initializeEmulatedFirebase } from './emulatedFirebase';

const { authPersistence, ...platformServices } =
  Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();
const firebase = initializeEmulatedFirebase(authPersistence);
const services = createServices({ firebase, ...platformServices });

function DevApp() {
  return (
    <DevFrame auth={services.auth}>
      <App services={services} />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
