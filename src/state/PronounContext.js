import { createContext, useContext } from 'react';

export const THIRD_PERSON_PRONOUNS = { subject: 'they', possessive: 'their' };

/** How Stats refers to the athlete. A coach's view provides THIRD_PERSON_PRONOUNS. */
export const PronounContext = createContext({ subject: 'you', possessive: 'your' });

export function usePronouns() {
  return useContext(PronounContext);
}
