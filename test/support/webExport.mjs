import path from 'node:path';
import { runProgram } from '../../dev/scripts/command.mjs';

export const WEB_EXPORT_DIRECTORY = path.resolve(process.env.WEB_EXPORT_DIRECTORY ?? '.cache/web');

/** Writes a minified web build of the dev entry of the checkout `cwd`. Returns the exit code. */
export function buildWebExport(signal, { cwd, exportDirectory = WEB_EXPORT_DIRECTORY } = {}) {
  const args = ['expo', 'export', '--platform', 'web', '--output-dir', exportDirectory, 'dev'];
  return runProgram('npx', args, { signal, cwd });
}
