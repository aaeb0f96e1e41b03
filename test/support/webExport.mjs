import path from 'node:path';
import { runProgram } from '../../dev/scripts/command.mjs';

export const WEB_EXPORT_DIRECTORY = path.resolve(process.env.WEB_EXPORT_DIRECTORY ?? '.cache/web');

/** Writes a minified web build of the dev entry to WEB_EXPORT_DIRECTORY. Returns the exit code. */
export function buildWebExport(signal) {
  const args = ['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev'];
  return runProgram('expo', args, { signal });
}
