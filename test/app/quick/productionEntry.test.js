import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('without Firebase settings, the production entry names the missing variables', async () => {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);

  expect(
    await screen.findByText(
      /FIREBASE_API_KEY\s+FIREBASE_AUTH_DOMAIN\s+FIREBASE_PROJECT_ID\s+FIREBASE_APP_ID/,
    ),
  ).toBeOnTheScreen();
});
