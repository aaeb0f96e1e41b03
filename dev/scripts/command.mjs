import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const INTERRUPT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;
const WAIT_TIMEOUT_SECONDS = 300;
const POLL_INTERVAL_MS = 100;

// Turns off telemetry, update checks, and Google's probe of the cloud metadata address.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The Firebase CLI runs `npm show` whenever it loads the functions, with a 10 s timeout.
  npm_config_offline: 'true',
};

/** An expected failure, which runCommand prints as one line with no stack trace. */
export class CommandError extends Error {}

/**
 * Runs the `main(signal)` of an npm script. An interrupt aborts `signal` instead of ending the
 * process, so that `finally` blocks can stop the child processes.
 */
export async function runCommand(main) {
  Object.assign(process.env, OFFLINE_ENVIRONMENT);
  const controller = new AbortController();
  for (const signalName of INTERRUPT_SIGNALS) process.on(signalName, () => controller.abort());

  try {
    await main(controller.signal);
  } catch (error) {
    if (error === controller.signal.reason) {
      process.exitCode = INTERRUPTED_EXIT_CODE;
      return;
    }
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
}

/** Polls `getResult()` until it is truthy, and resolves with it. Rejects on an abort or a timeout. */
export async function waitUntil(getResult, { signal, description }) {
  const deadline = Date.now() + WAIT_TIMEOUT_SECONDS * 1000;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    signal.throwIfAborted();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new CommandError(`Timed out after ${WAIT_TIMEOUT_SECONDS} s waiting for ${description}.`);
}

/** Resolves with the program's exit code. An abort interrupts it, and rejects once it has exited. */
export async function runProgram(program, args, { signal, cwd, stdio = 'inherit' } = {}) {
  signal?.throwIfAborted();
  const child = spawn(program, args, { cwd, stdio });
  const interruptChild = () => child.kill('SIGINT');
  signal?.addEventListener('abort', interruptChild);
  const [exitCode] = await once(child, 'exit');
  signal?.removeEventListener('abort', interruptChild);
  signal?.throwIfAborted();
  return exitCode ?? 1;
}
