import { EMULATOR_ENVIRONMENT } from '../../dev/emulatorConfig.js';
import { ATHLETE_RECORD_TYPES } from '../../functions/domain/records/recordTypes.js';

// The entry point reads its project from the environment as it loads.
Object.assign(process.env, EMULATOR_ENVIRONMENT);
const deployedFunctions = require('../../functions/index.js');

test('the entry point exports one trigger for each record type that an athlete writes', () => {
  const triggerNames = Object.keys(deployedFunctions).filter((name) => name.endsWith('Written'));
  const triggers = new Set(triggerNames.map((name) => deployedFunctions[name]));
  expect([...triggers]).toEqual(ATHLETE_RECORD_TYPES.map(() => expect.any(Function)));
});
