// Every screen, with the controls that lead to it from the first screen of a demo login.
import { expect } from '@playwright/test';
import { findControl, tapControls } from './ui.mjs';

const SHARED_ATHLETE_SCREENS = {
  Home: [],
  Log: ['Log'],
  Calendar: ['Calendar'],
  Stats: ['Stats'],
  Belt: [/^Training belt/],
  Grade: [/^Training belt/, /^Your grade/],
  'Focus balance': ['Focus balance'],
  Focus: ['Focus balance', /^Hypertrophy/],
  Journey: ['Journey'],
  'Trophy room': ['Trophy room'],
  'Share card': ['Share card'],
  Insights: ['Insights'],
  Injuries: ['Injuries'],
  Competitions: ['Competitions'],
  'Check-ins': ['Check-ins'],
  Settings: ['Settings'],
  Export: ['Settings', /^Export your data/],
  'Live gym': ['Start', /^Gym/],
};

export const SCREENS_BY_LOGIN = {
  signedOut: {
    'Sign in': [],
    'Create account': ['Create an account'],
    'Request link': ['Email me a link'],
    'Paste link': ['Email me a link', 'Paste a link'],
    'Reset password': ['Forgot password?'],
  },
  athlete: {
    ...SHARED_ATHLETE_SCREENS,
    'Start sheet': ['Start'],
    'Live training': ['Start', /^Training/],
    'Live cardio': ['Start', /^Cardio/],
    'Past session': ['Start', 'Log a past session'],
    'Session detail': ['Log', /Coach note/],
    'Gym detail': ['Log', /^Gym .*RPE/],
    'Delete dialog': ['Log', /RPE/, 'Delete'],
    'Edit session': ['Log', /RPE/, 'Edit'],
    'Starting belt': [/^Training belt/, 'Correct starting belt'],
    'Long view': ['Stats', '6 months'],
    'Check-in': [/^How are you today/],
    'Injury form': ['Injuries', /Since/],
    'Competition form': ['Competitions', /won/],
    Profile: ['Settings', /@matside/],
    'Change email': ['Settings', /@matside/, 'Change email'],
    Reminders: ['Settings', /^Reminders/],
    Import: ['Settings', /^Import a log/],
    Sync: ['Settings', /^Sync/],
    Privacy: ['Settings', /^Privacy/],
  },
  empty: { ...SHARED_ATHLETE_SCREENS, 'Join team': ['Settings', /^Join a team/] },
  coach: {
    'Dashboard week': ['Week'],
    Dashboard: ['Today'],
    'Sort sheet': [/^Sort/],
    Team: ['Manage team'],
    'Team form': ['Manage team', 'Rename team'],
    'Athlete sessions': [/^Maya/],
    'Athlete calendar': [/^Maya/, 'Calendar'],
    'Athlete stats': [/^Maya/, 'Stats'],
    'Athlete long view': [/^Maya/, 'Stats', '6 months'],
    'Athlete injuries': [/^Maya/, 'Injuries'],
    'Athlete competitions': [/^Maya/, 'Competitions'],
    'Athlete session': [/^Maya/, /Coach note/],
    'Flagged athlete': [/check-in Watch/],
    'Edit note': [/^Maya/, /Coach note/, 'Edit note'],
    'Coach settings': ['Settings'],
  },
  both: { 'Both roles training': ['Training'], 'Both roles coaching': ['Coaching'] },
};

/** Waits until no skeleton is in the viewport and the history has arrived. */
async function waitForContent(page) {
  await expect(page.getByText('Fetching your history')).toHaveCount(0);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
}

export async function returnToFirstScreen(page) {
  const isShown = async (name) => (await findControl(page, name).count()) > 0;
  if (await isShown('Close')) await findControl(page, 'Close').click({ position: { x: 4, y: 4 } });
  if (await isShown('Finish')) await tapControls(page, 'Discard', 'Discard');
  while (await isShown('Back')) await tapControls(page, 'Back');
  if (await isShown('Home')) await tapControls(page, 'Home');
}

/** Opens each of `screens` in turn and awaits `inspectScreen(screenName)`. */
export async function visitScreens(page, screens, inspectScreen) {
  for (const [screenName, controlNames] of Object.entries(screens)) {
    await tapControls(page, ...controlNames);
    await waitForContent(page);
    await inspectScreen(screenName);
    await returnToFirstScreen(page);
  }
}
