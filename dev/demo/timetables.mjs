// Slots count back from today instead of naming a weekday, so that yesterday is always club night.

const RANDORI_SLOT = {
  daysAgo: 1,
  time: '19:00',
  kind: 'training',
  options: {
    judoType: ['randori'],
    extraTypes: [['newaza'], ['newaza'], ['uchikomi']],
    rounds: [5, 6, 6, 8],
    durationMin: [90],
    rpe: [7, 8, 8, 9],
    notes: [
      'Won the sleeve grip early against the left-handers.',
      'Two golden-score rounds at the end. Posture went when I got tired.',
      'Ouchi into uchi-mata scored twice.',
      '',
      '',
    ],
  },
};

const TECHNIQUE_SLOT = {
  daysAgo: 3,
  time: '18:30',
  kind: 'training',
  options: {
    judoType: ['technique', 'uchikomi', 'newaza'],
    durationMin: [60, 70, 75],
    rpe: [4, 5, 6],
    notes: ['Slow drilling on my weak side.', 'Worked with a heavier partner.', '', ''],
  },
};

const POWER_SLOT = {
  daysAgo: 2,
  time: '17:30',
  kind: 'gym',
  options: {
    gymFocus: [['explosivity', 'maxStrength'], ['explosivity'], ['maxStrength']],
    durationMin: [45, 50, 55],
    rpe: [6, 7, 8],
    notes: ['Power cleans 5×3, front squats 4×4.', 'Trap-bar deadlifts and box jumps.', ''],
  },
};

const CONDITIONING_SLOT = {
  daysAgo: 5,
  time: '12:15',
  kind: 'gym',
  options: {
    gymFocus: [['hypertrophy'], ['hypertrophy', 'mobility'], ['hypertrophy', 'cardio']],
    durationMin: [35, 40, 45],
    rpe: [5, 6],
    notes: ['Rows, towel pull-ups, neck work.', '', ''],
  },
};

const RUN_SLOT = {
  daysAgo: 0,
  time: '06:45',
  kind: 'cardio',
  options: {
    cardioMode: ['run'],
    distanceKm: [4.8, 5, 5.2],
    durationMin: [27, 28, 30],
    rpe: [3, 4],
  },
};

const SQUAD_RANDORI_SLOT = {
  daysAgo: 4,
  time: '10:00',
  kind: 'training',
  options: { judoType: ['randori'], durationMin: [110, 120], rpe: [8, 9] },
};

const BJJ_SLOT = {
  daysAgo: 3,
  time: '19:30',
  kind: 'training',
  options: {
    sport: ['bjj'],
    judoType: ['uchikomi', 'newaza'],
    extraTypes: [['randori']],
    rounds: [4, 5, 6],
    durationMin: [60, 75],
    rpe: [6, 7],
    notes: ['Half guard: win the underhook first.', 'Knee-cut pass worked twice.', ''],
  },
};

const BOXING_SLOT = {
  daysAgo: 5,
  time: '18:00',
  kind: 'training',
  options: {
    sport: ['boxing'],
    judoType: ['uchikomi'],
    extraTypes: [[], ['randori']],
    rounds: [8, 10, 12],
    durationMin: [60],
    rpe: [6, 7, 8],
    notes: ['Right hand drops after the jab.', 'Doubled the jab and stepped off.', ''],
  },
};

const ROW_SLOT = {
  daysAgo: 6,
  time: '07:15',
  kind: 'cardio',
  options: {
    cardioMode: ['row'],
    distanceKm: [2],
    durationMin: [7],
    durationSec: [432, 438, 445],
    rpe: [9],
  },
};

export const BEGINNER_TIMETABLE = [RANDORI_SLOT, TECHNIQUE_SLOT];
export const CLUB_TIMETABLE = [...BEGINNER_TIMETABLE, POWER_SLOT, CONDITIONING_SLOT, RUN_SLOT];
export const COMPETITOR_TIMETABLE = [...CLUB_TIMETABLE, SQUAD_RANDORI_SLOT];
export const OFF_SEASON_TIMETABLE = [RANDORI_SLOT, POWER_SLOT, BJJ_SLOT, RUN_SLOT];
export const MULTI_SPORT_TIMETABLE = [RANDORI_SLOT, POWER_SLOT, BJJ_SLOT, BOXING_SLOT, ROW_SLOT];
