import * as fc from 'fast-check';
import { GYM_FOCUSES, JUDO_TYPES } from '../../../functions/domain/constants';
import { createGymSession, createSession } from './records';

/** Takes the arguments of fc.property, and checks the property with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 1882, numRuns: 100 });
}

export function createDateArbitrary(firstDate, lastDate) {
  return fc
    .date({ min: new Date(firstDate), max: new Date(lastDate), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
}

export function createSessionsArbitrary(firstDate, lastDate) {
  const date = createDateArbitrary(firstDate, lastDate);
  const effort = {
    durationMin: fc.integer({ min: 1, max: 600 }),
    rpe: fc.integer({ min: 1, max: 10 }),
  };
  const trainingSession = fc
    .tuple(date, fc.record({ ...effort, judoType: fc.constantFrom(...JUDO_TYPES) }))
    .map((values) => createSession(...values));
  const gymSession = fc
    .tuple(date, fc.subarray(GYM_FOCUSES, { minLength: 1 }), fc.record(effort))
    .map((values) => createGymSession(...values));
  return fc.array(fc.oneof(trainingSession, gymSession), { maxLength: 80, size: 'max' });
}
