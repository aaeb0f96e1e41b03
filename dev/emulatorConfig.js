// CommonJS, so that both the bundled dev entry and the Node scripts can import it.
const { emulators } = require('../firebase.json');

// The Firebase CLI never contacts a real project for an id that starts with "demo-".
const PROJECT_ID = 'demo-matside';
const EMULATOR_HOST = '127.0.0.1';
const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebsocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
};

// Points Firebase's Node SDKs at the emulators, and turns off their probe of the metadata server.
const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  FIREBASE_EMULATOR_HUB: `${EMULATOR_HOST}:${EMULATOR_PORTS.hub}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

module.exports = { PROJECT_ID, EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_ENVIRONMENT };
