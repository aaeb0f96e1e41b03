import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'src';
const STRING_LITERAL_PATTERN = /['"]([a-z0-9-]+)['"]/g;

export const ICON_SET_DIRECTORY =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

/**
 * Returns the code point of each icon that the app uses, by name. Names reach Icon through props
 * and tables, so this counts every string literal that names one, in a file that mentions "icon".
 */
export function findUsedIcons() {
  const literals = new Set(
    readdirSync(SOURCE_DIRECTORY, { recursive: true })
      .filter((fileName) => fileName.endsWith('.js'))
      .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
      .filter((source) => /icon/i.test(source))
      .flatMap((source) => [...source.matchAll(STRING_LITERAL_PATTERN)].map((match) => match[1])),
  );
  const codePoints = JSON.parse(readFileSync(`${ICON_SET_DIRECTORY}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(Object.entries(codePoints).filter(([name]) => literals.has(name)));
}
