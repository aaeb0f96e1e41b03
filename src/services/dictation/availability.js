// The library's requiresOnDeviceRecognition option falls back to a server on some phones.
// These checks refuse dictation on those phones before the microphone opens.
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

// On API levels 31 and 32 the support check can pass, but the library uses the network recognizer.
const MIN_ANDROID_API_LEVEL = 33;

export function isDictationSupported(recognizer) {
  if (!recognizer) return false;
  if (Platform.OS === 'ios') return true;
  return Platform.Version >= MIN_ANDROID_API_LEVEL && recognizer.supportsOnDeviceRecognition();
}

/** Returns the phone's locale without a script subtag, as iOS's recognizer lists it: 'zh-CN'. */
function getPhoneLocale() {
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  return `${languageCode}-${languageRegionCode ?? regionCode}`;
}

/** Returns the phone's locale from `locales`, else another region of its language, else undefined. */
function findClosestLocale(locales) {
  const phoneLocale = getPhoneLocale();
  if (locales.includes(phoneLocale)) return phoneLocale;
  const [language] = phoneLocale.split('-');
  return locales.find((locale) => locale.startsWith(`${language}-`));
}

// On iOS, supportsOnDeviceRecognition() answers for the phone's locale only, so no other is used.
function resolveIosLocale(recognizer) {
  return recognizer.supportsOnDeviceRecognition()
    ? { locale: getPhoneLocale() }
    : { failure: 'language-missing' };
}

async function resolveAndroidLocale(recognizer) {
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  const locale = findClosestLocale(installedLocales);
  if (locale) return { locale };
  return { failure: findClosestLocale(locales) ? 'model-missing' : 'unsupported' };
}

/** Resolves to { locale } if the phone has an on-device model for its language, else { failure }. */
export async function resolveLocale(recognizer) {
  return Platform.OS === 'ios' ? resolveIosLocale(recognizer) : resolveAndroidLocale(recognizer);
}

/** Android only. The system may show its own dialog or schedule the download for later. */
export async function downloadModel(recognizer) {
  const { locales } = await recognizer.getSupportedLocales({});
  await recognizer.androidTriggerOfflineModelDownload({ locale: findClosestLocale(locales) });
}
