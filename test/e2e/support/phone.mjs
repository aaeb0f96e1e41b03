import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '../../support/webExport.mjs';
import { createErrorLog, OFFLINE_ERROR_PATTERNS } from './errorLog.mjs';

const APP_ORIGIN = 'http://127.0.0.1:8090';
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

/** Serves the export from disk instead of a socket, so the bundle loads offline, as on a phone. */
function serveWebExport(route, exportDirectory) {
  const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
  const filePath = route.request().isNavigationRequest() ? 'index.html' : pathname;
  return route.fulfill({ path: path.join(exportDirectory, filePath) });
}

/**
 * Returns a phone with the app not yet launched: a browser context with its own storage and network
 * state. `now` installs a running clock at that time, which must be past for the rules to accept
 * writes. Other options go to Playwright's `newContext`.
 */
export async function createPhone(browser, options = {}) {
  const {
    timeZone,
    now,
    showDemoLogins = false,
    exportDirectory = WEB_EXPORT_DIRECTORY,
    ...contextOptions
  } = options;
  const context = await browser.newContext({
    viewport: DEFAULT_VIEWPORT,
    locale: 'en-GB',
    timezoneId: timeZone,
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    ...contextOptions,
  });
  await context.route(`${APP_ORIGIN}/**`, (route) => serveWebExport(route, exportDirectory));
  if (now !== undefined) await context.clock.install({ time: now });

  const page = await context.newPage();
  const { errors, allowConsoleErrors } = createErrorLog(page);

  /** `link` is the path and query of the link that opens the app. */
  async function launchApp(link = '/') {
    await page.goto(`${APP_ORIGIN}${link}`);
    if (showDemoLogins) return;
    await page.addStyleTag({ content: '[data-testid="demo-logins"] { display: none }' });
  }

  /** Drops the app's memory and keeps its storage. `page` and its locators stay valid. */
  async function killApp() {
    await page.goto('about:blank');
  }

  async function relaunchApp() {
    await killApp();
    await launchApp();
  }

  /** Submits the sign-in form, and waits until the account and its history have arrived. */
  async function signIn({ email, password }) {
    const passwordField = page.getByLabel('Password', { exact: true });
    await page.getByLabel('Email', { exact: true }).fill(email);
    await passwordField.fill(password);
    await page.getByRole('button', { name: /^sign in$/i }).click();
    await page.getByRole('button', { name: 'Settings' }).waitFor();
    await page.getByText('Fetching your history').waitFor({ state: 'detached' });
  }

  async function goOffline() {
    allowConsoleErrors(...OFFLINE_ERROR_PATTERNS);
    await context.setOffline(true);
  }

  async function goOnline() {
    await context.setOffline(false);
  }

  /** `script` is { transcript } or { failure }, and applies to every later dictation. */
  async function setSpeechScript(script) {
    await page.evaluate(
      (json) => sessionStorage.setItem('speechScript', json),
      JSON.stringify(script),
    );
  }

  /** Completes the open picker. `value` is YYYY-MM-DD or HH:mm. */
  async function submitPicker(value) {
    await page.getByTestId('date-picker-input').fill(value);
    await page.getByTestId('date-picker').getByRole('button', { name: 'Done' }).click();
  }

  return {
    page,
    context,
    errors,
    allowConsoleErrors,
    launchApp,
    killApp,
    relaunchApp,
    signIn,
    goOffline,
    goOnline,
    setSpeechScript,
    submitPicker,
  };
}
