import { MAX_PLAUSIBLE_HOURS } from '../domain/timer';

// A lock screen shows this text, so it holds nothing from the athlete's records.
export const REMINDER_TEXT = {
  usualSession: { title: 'Did you train?', body: 'Log your usual session in one tap.' },
  timer: {
    title: 'Still training?',
    body: `Your timer has been running for ${MAX_PLAUSIBLE_HOURS} hours.`,
  },
  checkIn: { title: 'How are you today?', body: 'Check in with five taps.' },
};
