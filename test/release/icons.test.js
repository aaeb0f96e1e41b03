import ICON_CODE_POINTS from '../../assets/fonts/Ionicons.json';
import { findUsedIcons } from '../../dev/scripts/usedIcons.mjs';

test('the icon font has every icon that the source names; "npm run fonts" adds one', () => {
  expect(ICON_CODE_POINTS).toMatchObject(findUsedIcons());
});
