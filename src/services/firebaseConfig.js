import Constants from 'expo-constants';

const VARIABLE_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  authDomain: 'FIREBASE_AUTH_DOMAIN',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

/** Returns the build's Firebase config and the environment variables that were unset for it. */
export function readFirebaseConfig() {
  const config = Constants.expoConfig?.extra?.firebase ?? {};
  const missingVariables = Object.keys(VARIABLE_NAMES)
    .filter((key) => !config[key])
    .map((key) => VARIABLE_NAMES[key]);
  return { config, missingVariables };
}
