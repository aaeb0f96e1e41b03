// User-facing names of stored enum values, shared by the screens and the insight text.

export const KIND_LABELS = { training: 'Training', gym: 'Gym', cardio: 'Cardio' };

export const SPORT_LABELS = {
  judo: 'Judo',
  bjj: 'BJJ',
  wrestling: 'Wrestling',
  sambo: 'Sambo',
  mma: 'MMA',
  boxing: 'Boxing',
  kickboxing: 'Kickboxing / Muay Thai',
  karate: 'Karate',
  taekwondo: 'Taekwondo',
  other: 'Other sport',
};

export const FOCUS_LABELS = {
  hypertrophy: 'Hypertrophy',
  explosivity: 'Explosivity',
  maxStrength: 'Max strength',
  cardio: 'Cardio',
  mobility: 'Mobility',
};

export const CARDIO_MODE_LABELS = {
  run: 'Run',
  bike: 'Bike',
  row: 'Row',
  swim: 'Swim',
  other: 'Other',
};

export const BELT_LABELS = {
  white: 'White',
  yellow: 'Yellow',
  orange: 'Orange',
  green: 'Green',
  blue: 'Blue',
  brown: 'Brown',
  black: 'Black',
};

export const BODY_PART_LABELS = {
  head: 'Head',
  ear: 'Ear',
  neck: 'Neck',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist',
  hand: 'Hand or fingers',
  ribs: 'Ribs',
  back: 'Back',
  hip: 'Hip or groin',
  thigh: 'Thigh',
  knee: 'Knee',
  lowerLeg: 'Lower leg',
  ankle: 'Ankle',
  foot: 'Foot or toes',
  other: 'Other',
};

export const BODY_SIDE_LABELS = { left: 'Left', right: 'Right' };
export const SEVERITY_LABELS = { minor: 'Minor', moderate: 'Moderate', severe: 'Severe' };
export const INJURY_STATUS_LABELS = {
  active: 'Active',
  recovering: 'Recovering',
  healed: 'Healed',
};
export const AVAILABILITY_LABELS = { full: 'Fully', modified: 'Modified', off: 'Off the mat' };

export const LEVEL_LABELS = {
  club: 'Club',
  regional: 'Regional',
  national: 'National',
  international: 'International',
};
export const PLACING_LABELS = {
  1: '1st',
  2: '2nd',
  3: '3rd',
  5: '5th',
  7: '7th',
  dnp: 'Did not place',
};
export const MEDAL_LABELS = { 1: 'Gold', 2: 'Silver', 3: 'Bronze' };

export const WELLNESS_LABELS = {
  sleep: 'Sleep',
  energy: 'Energy',
  soreness: 'Soreness',
  mood: 'Mood',
  stress: 'Stress',
};

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
