// The library's requiresOnDeviceRecognition option falls back to a server on some phones.
// These checks refuse dictation on those phones before the microphone opens.
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

// On API levels 31 and 32 the support check can pass, but the library uses the network recognizer.
const MIN_ANDROID_API_LEVEL = 33;

// The regions likeliest to have a model. Other languages use their own code, as in 'de-DE'.
const MAIN_REGIONS = { en: ['US', 'GB'], zh: ['CN'] };

export function isDictationSupported(recognizer) {
  if (!recognizer) return false;
  if (Platform.OS === 'ios') return true;
  return Platform.Version >= MIN_ANDROID_API_LEVEL && recognizer.supportsOnDeviceRecognition();
}

/** Returns those of `locales` that are in the phone's language, closest to the phone's first. */
function rankLocales(locales) {
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  const mainRegions = MAIN_REGIONS[languageCode] ?? [languageCode.toUpperCase()];
  const preferredLocales = [languageRegionCode, regionCode, ...mainRegions]
    .map((region) => `${languageCode}-${region}`)
    .filter((locale) => locales.includes(locale));
  const languageLocales = locales.filter((locale) => locale.startsWith(`${languageCode}-`));
  return [...new Set([...preferredLocales, ...languageLocales])];
}

/**
 * Resolves to the { locales } to try in turn, or to { failure }. iOS lists every supported locale
 * as installed, and the patched library refuses to start one that has no on-device model.
 */
export async function resolveLocales(recognizer) {
  const { locales: supportedLocales, installedLocales } = await recognizer.getSupportedLocales({});
  const locales = rankLocales(installedLocales);
  if (locales.length > 0) return { locales };
  return { failure: rankLocales(supportedLocales).length > 0 ? 'model-missing' : 'unsupported' };
}

/** Android only. The system may show its own dialog or schedule the download for later. */
export async function downloadModel(recognizer) {
  const { locales } = await recognizer.getSupportedLocales({});
  await recognizer.androidTriggerOfflineModelDownload({ locale: rankLocales(locales)[0] });
}
