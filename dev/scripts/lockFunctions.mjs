// Writes functions/package-lock.json, which a deploy installs from. npm keeps no lockfile for a
// workspace, so this prunes a copy of the root lockfile: the deploy gets the tested versions.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'matside-lock-'));
const lockfilePath = path.join(directory, 'package-lock.json');
try {
  copyFileSync('functions/package.json', path.join(directory, 'package.json'));
  copyFileSync('package-lock.json', lockfilePath);
  execFileSync(
    'npm',
    [
      'install',
      '--package-lock-only',
      '--offline',
      '--omit-lockfile-registry-resolved',
      '--no-audit',
    ],
    { cwd: directory, stdio: 'inherit' },
  );
  copyFileSync(lockfilePath, 'functions/package-lock.json');
} finally {
  rmSync(directory, { recursive: true });
}
