import Barlow_500Medium from '../../assets/fonts/Barlow_500Medium.ttf';
import Barlow_700Bold from '../../assets/fonts/Barlow_700Bold.ttf';
import BarlowCondensed_700Bold from '../../assets/fonts/BarlowCondensed_700Bold.ttf';
import BarlowCondensed_800ExtraBold_Italic from '../../assets/fonts/BarlowCondensed_800ExtraBold_Italic.ttf';
import Ionicons from '../../assets/fonts/Ionicons.ttf';

export const FONT_ASSETS = {
  Barlow_500Medium,
  Barlow_700Bold,
  BarlowCondensed_700Bold,
  BarlowCondensed_800ExtraBold_Italic,
  ionicons: Ionicons,
};

const REGULAR = { fontFamily: 'Barlow_500Medium' };
const BOLD = { fontFamily: 'Barlow_700Bold' };
const UPPERCASE = { ...BOLD, textTransform: 'uppercase', letterSpacing: 1 };
const FIGURE = { fontFamily: 'BarlowCondensed_700Bold' };
// Android clips the overhang of the last italic glyph without the padding.
const HEADING = { fontFamily: 'BarlowCondensed_800ExtraBold_Italic', paddingRight: 2 };

export const TEXT_VARIANTS = {
  body: { ...REGULAR, fontSize: 15, lineHeight: 20 },
  bodyStrong: { ...BOLD, fontSize: 15, lineHeight: 20 },
  caption: { ...REGULAR, fontSize: 13, lineHeight: 17 },
  captionStrong: { ...BOLD, fontSize: 13, lineHeight: 17 },
  overline: { ...UPPERCASE, fontSize: 13, lineHeight: 17 },
  button: { ...UPPERCASE, fontSize: 15 },
  buttonLarge: { ...UPPERCASE, fontSize: 20 },
  heading: { ...HEADING, fontSize: 25 },
  title: { ...HEADING, fontSize: 30 },
  figure: { ...FIGURE, fontSize: 26 },
  figureLarge: { ...FIGURE, fontSize: 38 },
  timer: { ...FIGURE, fontSize: 60, fontVariant: ['tabular-nums'] },
  display: { ...FIGURE, fontSize: 88 },
};

/** Body text follows the system text size up to 200%. Text that is already large grows less. */
export function getMaxFontScale(variant) {
  const { fontSize } = TEXT_VARIANTS[variant];
  if (fontSize >= 60) return 1;
  return fontSize >= 20 ? 1.3 : 2;
}

/** A long header title takes the smaller size, so that more of it fits. */
export function getTitleVariant(title, isNarrow) {
  return title.length > (isNarrow ? 15 : 20) ? 'heading' : 'title';
}
