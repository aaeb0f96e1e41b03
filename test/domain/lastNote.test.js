import { appendNote, findLastNotedSession } from '../../src/domain/lastNote';
import { createGymSession, createSession } from './support/records';

const SESSIONS = [
  createGymSession('2026-03-05', ['maxStrength'], { id: 'blank', notes: '' }),
  createSession('2026-03-04', { id: 'boxing', sport: 'boxing', notes: 'Jab' }),
  createGymSession('2026-03-03', ['mobility'], { id: 'mobility', notes: 'Hips' }),
  createSession('2026-03-02', { id: 'judo', extraTypes: ['newaza'], notes: 'Grips' }),
  createGymSession('2026-03-01', ['explosivity', 'maxStrength'], { id: 'squats', notes: '100 kg' }),
];

test.each([
  ['a shared focus', { kind: 'gym', gymFocus: ['maxStrength'], judoType: 'randori' }, 'squats'],
  [
    'the same type in the same sport',
    { kind: 'training', sport: 'judo', judoType: 'randori' },
    'judo',
  ],
  ['a second type of the class', { kind: 'training', sport: 'judo', judoType: 'newaza' }, 'judo'],
  ['no other type', { kind: 'training', sport: 'judo', judoType: 'technique' }, undefined],
  ['not the session itself', { id: 'mobility', kind: 'gym', gymFocus: ['mobility'] }, undefined],
])('the last note comes from %s', (_, draft, expectedId) => {
  expect(findLastNotedSession(SESSIONS, draft)?.id).toBe(expectedId);
});

test.each([
  ['', '100 kg'],
  ['Tired ', 'Tired\n100 kg'],
  ['Tired\n100 kg', 'Tired\n100 kg'],
])('copying a note into %j gives %j', (text, expected) => {
  expect(appendNote(text, '100 kg')).toBe(expected);
});
