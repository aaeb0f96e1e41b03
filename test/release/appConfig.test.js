import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { PROJECT_DIRECTORY, runExpo } from './support/commands';

const FIREBASE_ENVIRONMENT = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_AUTH_DOMAIN: 'demo-release.firebaseapp.com',
  FIREBASE_PROJECT_ID: 'demo-release',
  FIREBASE_APP_ID: 'app-id',
};

async function resolveConfig(env) {
  return JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], env));
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath));
}

function readPngHeader(relativePath) {
  const RGBA_COLOR_TYPE = 6;
  const bytes = readProjectFile(relativePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] === RGBA_COLOR_TYPE,
  };
}

let config;
let android;
let ios;

beforeAll(async () => {
  config = await resolveConfig(FIREBASE_ENVIRONMENT);
  ({ android, ios } = config._internal.modResults);
});

describe('Firebase settings', () => {
  test('come from the environment', () => {
    expect(config.extra.firebase).toEqual({
      apiKey: 'api-key',
      authDomain: 'demo-release.firebaseapp.com',
      projectId: 'demo-release',
      appId: 'app-id',
    });
  });

  test('may all be absent', async () => {
    const bareConfig = await resolveConfig({});
    expect(bareConfig.extra.firebase).toEqual({});
    expect(bareConfig.ios.associatedDomains).toBeUndefined();
  });

  test('are all listed in .env.example', () => {
    const names = Object.keys(parseEnv(readProjectFile('.env.example').toString()));
    expect(names.sort()).toEqual(Object.keys(FIREBASE_ENVIRONMENT).sort());
  });
});

describe('Android', () => {
  test('requests only the permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test('blocks remote push', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    });
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'blocks %s, which the file library declares',
    (permission) => {
      expect(android.manifest.manifest['uses-permission']).toContainEqual({
        $: expect.objectContaining({
          'android:name': `android.permission.${permission}`,
          'tools:node': 'remove',
        }),
      });
    },
  );

  test('gets no exact-alarm permission from the notification library', () => {
    const manifest = readProjectFile(
      'node_modules/expo-notifications/android/src/main/AndroidManifest.xml',
    ).toString();
    expect(manifest.match(/(?<=android\.permission\.)\w+/g).sort()).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('draws the theme behind the navigation bar, with light buttons at launch', () => {
    const theme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');
    expect(Object.fromEntries(theme.item.map((item) => [item.$.name, item._]))).toMatchObject({
      'android:enforceNavigationBarContrast': 'false',
      'android:windowLightNavigationBar': 'false',
    });
  });

  test('is not mirrored in a right-to-left locale', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('has the speech library patched to log no transcript', () => {
    const source = readProjectFile(
      'node_modules/expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    ).toString();
    expect(source.match(/log\(.*results.*/gi)).toEqual([
      'log("onResults()")',
      'log("onPartialResults()")',
      'log("onSegmentResults()")',
    ]);
  });

  test('excludes app data from cloud backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the AsyncStorage size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('claims the email sign-in link', () => {
    expect(config.android.intentFilters).toMatchObject([
      {
        autoVerify: true,
        data: [
          { scheme: 'https', host: 'demo-release.firebaseapp.com', pathPrefix: '/__/auth/links' },
        ],
      },
    ]);
  });

  test.each(['foregroundImage', 'monochromeImage'])('has a transparent %s icon layer', (layer) => {
    const header = readPngHeader(config.android.adaptiveIcon[layer]);
    expect(header).toEqual({ width: 1024, height: 1024, hasAlpha: true });
  });
});

describe('iOS', () => {
  test('describes only the permissions in use', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('No audio is recorded'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('on this phone'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('progress card'),
      // A build phase of expo-dev-client removes this key from release builds, by this wording.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('claims the email sign-in link', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:demo-release.firebaseapp.com',
    ]);
  });

  test('adopts the scene life cycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('has no remote push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('declares no tracking', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });

  test.each(['Health', 'Fitness', 'EmailAddress', 'Name'])(
    'declares %s data as linked to the user',
    (dataType) => {
      expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      });
    },
  );

  test('has an opaque icon, as the App Store requires', () => {
    expect(readPngHeader(config.icon)).toEqual({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('has the on-device patch applied to the speech library', () => {
    const source = readProjectFile(
      'node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift',
    ).toString();
    expect(source).toContain(
      'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {',
    );
  });
});
