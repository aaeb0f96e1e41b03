// Adds the settings that depend on the Firebase project to the static config in app.json.

// Firebase Hosting serves email sign-in links under this path of the project's default domain.
const EMAIL_LINK_PATH = '/__/auth/links';

function addEmailAppLinks(config, projectId) {
  const host = `${projectId}.firebaseapp.com`;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: EMAIL_LINK_PATH }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

module.exports = ({ config }) => {
  const firebase = {
    apiKey: process.env.FIREBASE_API_KEY,
    authDomain: process.env.FIREBASE_AUTH_DOMAIN,
    projectId: process.env.FIREBASE_PROJECT_ID,
    appId: process.env.FIREBASE_APP_ID,
  };
  const appConfig = { ...config, extra: { ...config.extra, firebase } };
  return firebase.projectId ? addEmailAppLinks(appConfig, firebase.projectId) : appConfig;
};
