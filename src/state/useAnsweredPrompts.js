import { usePreference } from './AccountContext';

/** Returns [answeredKeys, markAnswered] for the prompts of src/domain/homePrompts.js. */
export function useAnsweredPrompts() {
  const [answeredKeys, setAnsweredKeys] = usePreference('answeredPromptKeys');
  return [answeredKeys, (key) => setAnsweredKeys([key, ...answeredKeys])];
}
