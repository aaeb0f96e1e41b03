import { Dimensions } from 'react-native';
import { launchApp, tapControls } from './support/app';
import { getControl } from './support/queries';

async function launchAtFontScale(fontScale) {
  const size = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  await launchApp();
}

test('at the default text size, a row has its icon beside its text', async () => {
  await launchAtFontScale(1);
  expect(getControl(/^How are you today/)).toHaveStyle({ flexDirection: 'row' });
});

describe('at a text size of 200%', () => {
  beforeEach(() => launchAtFontScale(2));

  test('a row has its icon above its text', () => {
    expect(getControl(/^How are you today/)).toHaveStyle({ flexDirection: 'column-reverse' });
  });

  test('Discard is an icon that keeps its name', async () => {
    await tapControls('Start', /^Gym/);
    expect(getControl('Discard')).not.toHaveTextContent('Discard');
  });
});
