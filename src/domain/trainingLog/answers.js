// `answers` maps the id of a question, column or activity to the athlete's choice.

/** The answer for an activity, or for its missing RPE, that excludes those rows. */
export const LEAVE_OUT = 'leaveOut';
/** The answer to the question 'athlete' that keeps every row. No athlete's key has a capital. */
export const ALL_ATHLETES = 'allAthletes';
/** What a reader returns, in place of { value } or { error }, while it waits for an answer. */
export const PENDING_RESULT = {};

/** Collects the questions that one reading of a file raises. */
export function createQuestionnaire(answers) {
  const questions = [];
  const answeredQuestions = [];

  /** Records `question`, and returns its answer, or null while it has no valid one. */
  function askQuestion({ id, type = id, text, options }) {
    const question = { id, type, text, options };
    const value = options.find((option) => option.value === answers[id])?.value ?? null;
    if (value === null) questions.push(question);
    else answeredQuestions.push({ ...question, value });
    return value;
  }

  return { questions, answeredQuestions, askQuestion };
}
