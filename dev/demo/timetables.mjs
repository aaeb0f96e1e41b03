// Slots count back from today instead of naming a weekday, so that yesterday is always club night.

const RANDORI_SLOT = {
  daysAgo: 1,
  time: '19:00',
  kind: 'training',
  options: {
    judoType: ['randori'],
    durationMin: [90],
    rpe: [7, 8, 8, 9],
    notes: [
      'Six rounds of four minutes. Won the sleeve grip early against the left-handers.',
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

export const BEGINNER_TIMETABLE = [RANDORI_SLOT, TECHNIQUE_SLOT];
export const CLUB_TIMETABLE = [...BEGINNER_TIMETABLE, POWER_SLOT, CONDITIONING_SLOT, RUN_SLOT];
export const COMPETITOR_TIMETABLE = [...CLUB_TIMETABLE, SQUAD_RANDORI_SLOT];
