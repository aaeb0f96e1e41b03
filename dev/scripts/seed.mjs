import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatCount } from '../../functions/domain/formatting.js';
import { TEST_PASSWORD } from '../demo/logins.mjs';
import { connectAdmin, runWithoutTriggers } from '../seed/admin.mjs';
import { importLog } from '../seed/importLog.mjs';
import { planImport } from '../seed/planImport.mjs';
import { readSquadLog } from '../seed/readSquadLog.mjs';
import { getDateDaysAgo } from '../seed/records.mjs';
import { CommandError, runCommand } from './command.mjs';

function readLogFile(fileName) {
  // npm runs a script in the project root, and INIT_CWD is where the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  return readFile(filePath).catch((cause) => {
    throw new CommandError(`Cannot read ${filePath} (${cause.code}).`, { cause });
  });
}

function printAccount({ email, team, sessions }) {
  const detail = team ? `coach of "${team.name}"` : formatCount(sessions.length, 'session');
  console.log(`  ${email}: ${detail}`);
}

await runCommand(async (signal) => {
  const fileNames = process.argv.slice(2);
  if (fileNames.length !== 1) throw new CommandError('Usage: npm run seed -- FILE.csv');
  const [fileName] = fileNames;

  const logName = path.parse(fileName).name;
  const { rows, refusals } = readSquadLog(await readLogFile(fileName), {
    today: getDateDaysAgo(0),
    defaultAthlete: logName,
  });
  for (const { rowNumber, cause } of refusals) console.warn(`Refused row ${rowNumber}: ${cause}.`);
  if (rows.length === 0) throw new CommandError(`${fileName} has no valid row.`);

  const plan = planImport({ logName, rows, now: Date.now() });
  const admin = connectAdmin();
  try {
    await runWithoutTriggers(() =>
      importLog(admin, plan, (account) => {
        printAccount(account);
        signal.throwIfAborted();
      }),
    );
  } finally {
    await admin.close();
  }

  console.log(
    `Loaded ${formatCount(rows.length, 'session')}, moved by ${formatCount(plan.weekCount, 'week')}. ` +
      `Refused ${formatCount(refusals.length, 'row')}. Every password is ${TEST_PASSWORD}.`,
  );
});
