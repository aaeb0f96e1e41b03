// Stored enum values and limits. firestore.rules repeats them; test/rules asserts that both agree.

export const THEMES = ['navy', 'dark', 'light', 'forest', 'classic'];
export const DEFAULT_THEME = 'navy';

export const UNIT_SYSTEMS = ['metric', 'imperial'];

export const SPORTS = [
  'judo',
  'bjj',
  'wrestling',
  'sambo',
  'mma',
  'boxing',
  'kickboxing',
  'karate',
  'taekwondo',
  'other',
];
export const DEFAULT_SPORT = 'judo';

export const SESSION_KINDS = ['training', 'gym', 'cardio'];
export const JUDO_TYPES = ['randori', 'uchikomi', 'newaza', 'technique', 'other'];
export const GYM_FOCUSES = ['hypertrophy', 'explosivity', 'maxStrength', 'cardio', 'mobility'];
export const CARDIO_MODES = ['run', 'bike', 'row', 'swim', 'other'];

export const BODY_PARTS = [
  'head',
  'ear',
  'neck',
  'shoulder',
  'elbow',
  'wrist',
  'hand',
  'ribs',
  'back',
  'hip',
  'thigh',
  'knee',
  'lowerLeg',
  'ankle',
  'foot',
  'other',
];
export const UNSIDED_BODY_PARTS = ['head', 'neck', 'back', 'other'];
export const BODY_SIDES = ['left', 'right'];
export const INJURY_SEVERITIES = ['minor', 'moderate', 'severe'];
export const INJURY_STATUSES = ['active', 'recovering', 'healed'];
export const INJURY_AVAILABILITIES = ['full', 'modified', 'off'];

export const COMPETITION_LEVELS = ['club', 'regional', 'national', 'international'];
export const PLACINGS = ['1', '2', '3', '5', '7', 'dnp'];
export const MEDAL_PLACINGS = ['1', '2', '3'];

export const WELLNESS_ITEMS = ['sleep', 'energy', 'soreness', 'mood', 'stress'];

export const TEAM_CODE_LENGTH = 6;
export const TEAM_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';

// Bounds are inclusive. Text lengths are in Unicode code points.
export const LIMITS = {
  durationMin: { min: 1, max: 600 },
  rpe: { min: 1, max: 10 },
  rounds: { min: 1, max: 50 },
  distanceKm: { max: 1000 },
  bouts: { min: 0, max: 30 },
  wellnessScore: { min: 1, max: 5 },
  weightKg: { min: 20, max: 250 },
  focusTarget: { min: 1, max: 7 },
  displayName: { min: 1, max: 60 },
  teamName: { min: 2, max: 40 },
  eventName: { min: 1, max: 100 },
  weightClass: { min: 0, max: 20 },
  grade: { min: 0, max: 30 },
  notes: { min: 0, max: 2000 },
  coachNote: { min: 1, max: 1000 },
  password: { min: 8 },
};
