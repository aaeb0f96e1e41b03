// What the browser and Firestore log for a request that fails offline. These can arrive after the
// phone is back online.
export const OFFLINE_ERROR_PATTERNS = [
  /net::ERR_INTERNET_DISCONNECTED/,
  /@firebase\/firestore.*Could not reach Cloud Firestore backend/s,
];

// A poll can reach the emulator after its stream has closed. The browser logs the status, and
// Firestore probes the connection and opens a new stream.
const CLOSED_STREAM_PATTERNS = [
  /status of 400.*Firestore\/(Listen|Write)\/channel/,
  /net::ERR_NAME_NOT_RESOLVED.*www\.google\.com\/images\/cleardot\.gif/,
];

// The browser logs the status of an upload that the rules refuse, or that loses a race and is retried.
const REFUSED_UPLOAD_PATTERN = /status of 40[039].*documents:(commit|batchGet)/;

/** Collects the uncaught errors of `page`, and its console errors that match no allowed pattern. */
export function createErrorLog(page) {
  const errors = [];
  const allowedPatterns = [...CLOSED_STREAM_PATTERNS, REFUSED_UPLOAD_PATTERN];

  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    const text = `${message.text()} (${message.location().url})`;
    if (!allowedPatterns.some((pattern) => pattern.test(text))) errors.push(text);
  });

  return { errors, allowConsoleErrors: (...patterns) => allowedPatterns.push(...patterns) };
}
