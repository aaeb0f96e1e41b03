// Writes assets/fonts/ from the installed font packages, without the parts that the app never draws.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { findUsedIcons, ICON_SET_DIRECTORY } from './usedIcons.mjs';

const OUTPUT_DIRECTORY = 'assets/fonts';
const TEXT_FONT_PATHS = [
  'barlow/500Medium/Barlow_500Medium.ttf',
  'barlow/700Bold/Barlow_700Bold.ttf',
  'barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
  'barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf',
].map((fontPath) => `node_modules/@expo-google-fonts/${fontPath}`);
// The OpenType features that are on by default, and `tnum` for the fontVariant 'tabular-nums'.
const TEXT_FEATURES = ['calt', 'ccmp', 'clig', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];
// All of the Basic Multilingual Plane, so that a text font keeps every character that it has.
const TEXT_CODE_POINTS = Array.from({ length: 0x10000 }, (_, codePoint) => codePoint);

async function writeSubset(sourcePath, codePoints, keepFeatures) {
  const text = codePoints.map((codePoint) => String.fromCodePoint(codePoint)).join('');
  const options = { targetFormat: 'sfnt', noHinting: true, notdefOutline: true, keepFeatures };
  const font = await subsetFont(readFileSync(sourcePath), text, options);
  const outputPath = path.join(OUTPUT_DIRECTORY, path.basename(sourcePath));
  writeFileSync(outputPath, font);
  console.log(`${outputPath}: ${font.length} bytes`);
}

for (const fontPath of TEXT_FONT_PATHS)
  await writeSubset(fontPath, TEXT_CODE_POINTS, TEXT_FEATURES);

const iconCodePoints = findUsedIcons();
await writeSubset(`${ICON_SET_DIRECTORY}/Fonts/Ionicons.ttf`, Object.values(iconCodePoints), []);
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'Ionicons.json'),
  `${JSON.stringify(iconCodePoints, null, 2)}\n`,
);
