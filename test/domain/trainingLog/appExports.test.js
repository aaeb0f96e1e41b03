/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import { setTimeZone } from '../support/timeZones';
import { formatStart, listQuestionIds, listValues, parseLines } from './support';

describe('Strong', () => {
  const HEADER =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
  const SETS = [
    '2025-05-13 17:30:10,"Push",1h 10m,"Bench Press",1,72.5,5,0,0,"Wide grip","Elbow fine",8',
    '2025-05-13 17:30:10,"Push",1h 10m,"Bench Press",Rest Timer,0,0,0,120,,,',
    '2025-05-13 17:30:10,"Push",1h 10m,"Bench Press",2,72.5,5,0,0,,,9',
    '2025-05-13 17:30:10,"Push",1h 10m,"Dip",1,0,12,0,0,,,',
    '2025-05-16 07:02:00,"Bench and row",41min,"Row",1,50,8,0,0,"","",',
  ];

  test('makes one session of the sets with one start', () => {
    expect(listValues(parseLines([HEADER, ...SETS]), 'durationMin')).toEqual([70, 41]);
  });

  test('groups the sets of a file that was sorted by another column', () => {
    expect(parseLines([HEADER, SETS[0], SETS[4], SETS[3]]).rows).toHaveLength(2);
  });

  test("does not take a set's RPE for the session's", () => {
    expect(listValues(parseLines([HEADER, ...SETS]), 'rpe')).toEqual([null, null]);
  });

  test("writes the athlete's note and then the sets", () => {
    expect(parseLines([HEADER, ...SETS]).rows[0].notes).toBe(
      'Elbow fine\nBench Press 2×5 at 72.5\nDip 1×12',
    );
  });

  test('keeps the whole exercises that fit in a note', () => {
    const sets = Array.from({ length: 200 }, (_, index) =>
      SETS[3].replace('Dip', `Dip ${100 + index}`),
    );
    const { notes } = parseLines([HEADER, ...sets]).rows[0];
    expect(notes.split('\n').at(-1)).toBe('Dip 252 1×12');
  });

  test('proposes the gym for a workout whose name has a cardio word', () => {
    expect(parseLines([HEADER, ...SETS]).rows[1].choices.kind).toBe('gym');
  });

  test('asks for one typical RPE when the workouts have many names', () => {
    const sets = Array.from(
      { length: 13 },
      (_, index) => `2025-05-${10 + index} 07:00:00,Day ${index},40m,Dip,1,0,8,0,0,,,`,
    );
    expect(parseLines([HEADER, ...sets]).questions).toHaveLength(1);
  });

  test.each([
    [
      'French',
      "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
    ],
    [
      'Japanese',
      '日付,ワークアウト名,時間,エクササイズ名,セット順,重量,レップス,距離,秒,メモ,ワークアウトのメモ,RPE',
    ],
  ])('reads %s headers like the English ones', (_, header) => {
    expect(parseLines([header, ...SETS]).rows).toEqual(parseLines([HEADER, ...SETS]).rows);
  });

  test('reads the older Android layout', () => {
    const { rows } = parseLines([
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration',
      '2025-05-13 17:30:10;"Legs";"Squat";1;82,5;kg;5;;;;0;"";"";1h 2m',
    ]);
    expect(rows).toMatchObject([{ durationMin: 62, notes: 'Squat 1×5 at 82.5' }]);
  });

  test('reads the Android layout with translated headers', () => {
    const { rows } = parseLines([
      'Nr;Datum;Trainingsname;Dauer (Sek.);Übung;Satz;Gewicht (kg);Wdh.;RPE;Strecke;Sekunden;Notiz;Trainingsnotiz',
      '1;2025-05-13 17:30:00;Beine;3600;Squat;1;80.0;5;8;;;;Gut',
      '1;2025-05-13 17:30:00;Beine;3600;Squat;2;80.0;5;9;;;;',
    ]);
    expect(rows).toMatchObject([{ durationMin: 60, rpe: null, notes: 'Gut\nSquat 2×5 at 80' }]);
  });

  test('groups translated sets after a spreadsheet has rewritten their dates', () => {
    const header =
      'Fecha,Rutina,Duración,Ejercicio,Serie,Peso,Reps,Distancia,Segundos,Notas,Diario,RPE';
    const lines = SETS.map((line) =>
      line.replace(/^2025-05-(\d\d) (\d\d:\d\d):\d\d/, '$1/05/2025 $2'),
    );
    expect(listValues(parseLines([header, ...lines]), 'durationMin')).toEqual([70, 41]);
  });

  test('names a forgotten timer once, however many sets it has', () => {
    const set = '"1";"2025-05-13 07:02:00";"Pull";"48000";"Pull Up";"1";"0.0";"8";"";"";"";"";""';
    const { refusals } = parseLines([
      '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
      set,
      set,
    ]);
    expect(refusals).toEqual([
      { rowNumber: 2, cause: 'the duration is 800 minutes, and the limit is 10 h' },
    ]);
  });

  test("does not take a set's seconds for the duration of an export that has none", () => {
    const log = parseLines([
      'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
      '2017-05-13 19:30:55,"Core","Plank",0,0,0,0.0,90,""',
    ]);
    expect(listQuestionIds(log)).toEqual(['column:duration']);
  });
});

describe('Hevy', () => {
  test('takes the duration from the start and end, past midnight', () => {
    const { rows } = parseLines([
      'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_lbs,reps,distance_miles,duration_seconds,rpe',
      'Grip,"13 May 2025, 23:30","14 May 2025, 00:20",Late,Dead Hang,,,0,normal,20,,,40,7',
    ]);
    expect(rows).toMatchObject([
      {
        localDate: '2025-05-13',
        durationMin: 50,
        rpe: null,
        notes: 'Late\nDead Hang 1×40 s at 20',
      },
    ]);
  });
});

describe('Garmin Connect', () => {
  const HEADER =
    'Activity Type,Date,Favorite,Title,Distance,Calories,Time,Moving Time,Elapsed Time';
  const ACTIVITIES = [
    'Running,2025-05-13 09:15:00,false,"River","6.00","390","00:31:40","00:30:00","00:39:00"',
    'Pool Swim,2025-05-14 07:00:00,false,"Pool","1,000","310","28:10","--","--"',
    'Track Running,2025-05-15 07:00:00,false,"Track","3,200","1,010","00:20:00","--","--"',
    'Indoor Cycling,2025-05-16 18:00:00,false,"Warm-up","0.00","80","8:41","--","--"',
    'Other,2025-05-17 18:00:00,false,"Evening judo","--","600","01:29:41.2","--","--"',
  ];
  const LINES = [HEADER, ...ACTIVITIES];

  test('reads Time as the duration, with or without hours', () => {
    expect(listValues(parseLines(LINES), 'durationMin')).toEqual([32, 28, 20, 9, 90]);
  });

  test('reads an export that writes only hours and minutes', () => {
    const lines = ['0:45', '1:02', '6:01'].map((time) => ACTIVITIES[0].replace('00:31:40', time));
    expect(listValues(parseLines([HEADER, ...lines]), 'durationMin')).toEqual([45, 62, 361]);
  });

  test('keeps the seconds of a run', () => {
    expect(parseLines(LINES).rows[0].durationSec).toBe(1900);
  });

  test('asks for the distance unit', () => {
    expect(listQuestionIds(parseLines(LINES))).toContain('distanceUnit');
  });

  test.each([
    ['km', [6, 1, 3.2, null, null]],
    ['mi', [9.656064, 0.9144, 3.2, null, null]],
    ['miWithMetres', [9.656064, 1, 3.2, null, null]],
  ])('converts runs, swims and track runs for the answer %s', (distanceUnit, expectedDistances) => {
    expect(listValues(parseLines(LINES, { distanceUnit }), 'distanceKm')).toEqual(
      expectedDistances,
    );
  });

  test('takes the sport of an activity of type Other from its title', () => {
    expect(parseLines(LINES).rows[4].choices).toMatchObject({ kind: 'training', sport: 'judo' });
  });

  test('reads translated headers like the English ones', () => {
    const header =
      'Lajityyppi,Päivämäärä,Suosikki,Otsikko,Matka,Kalorit,Aika,Liikeaika,Kulunut aika';
    expect(parseLines([header, ...ACTIVITIES]).rows).toEqual(parseLines(LINES).rows);
  });
});

describe('Strava', () => {
  const LINES = [
    'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Relative Effort,Elapsed Time,Moving Time,Distance,Perceived Exertion',
    '90001,"May 14, 2025, 1:20:00\u202fAM",Hills,Run,Windy,2410,6.10,9,2410.0,2300.0,6104.7001953125,6.0',
  ];

  test.each([
    ['America/Los_Angeles', '2025-05-13 18:20'],
    ['Asia/Kathmandu', '2025-05-14 07:05'],
  ])('reads its unmarked times as UTC in %s', (timeZone, expectedStart) => {
    setTimeZone(timeZone);
    expect(parseLines(LINES).rows.map(formatStart)).toEqual([expectedStart]);
  });

  test('reads seconds, metres and the perceived exertion with no question', () => {
    expect(parseLines(LINES)).toMatchObject({
      rows: [{ durationMin: 40, distanceKm: 6.1047, rpe: 6, notes: 'Hills\nWindy' }],
      questions: [],
    });
  });

  test('reads a translated export like the English one', () => {
    const { rows } = parseLines([
      "ID de l'activité,Date de l'activité,Nom de l'activité,Type d'activité,Description de l'activité,Temps écoulé,Distance,Effort relatif,Temps écoulé,Durée de déplacement,Distance,Effort ressenti",
      '90001,"14 mai 2025 à 01:20:00",Hills,Course à pied,Windy,2410,"6,10",9,2410.0,2300.0,6104.7,6.0',
    ]);
    expect(rows).toEqual([{ ...parseLines(LINES).rows[0], activityName: 'Course à pied' }]);
  });
});

describe('PMSys', () => {
  const LINES = [
    'end_date_time,activity_names,perceived_exertion,duration_min',
    `2025-05-13T22:10:00.000Z,"['individual', 'strength']",7,50`,
  ];

  test('counts back from the instant of the end', () => {
    setTimeZone('Europe/Oslo');
    expect(parseLines(LINES).rows.map(formatStart)).toEqual(['2025-05-13 23:20']);
  });

  test('reads its list of activity names', () => {
    expect(parseLines(LINES).activities).toMatchObject([
      { name: 'individual, strength', choices: { kind: 'gym' } },
    ]);
  });
});

describe('Matside', () => {
  const HEADER =
    'Date;Start time;Kind;Sport;Type;Duration (min);RPE;RPE estimated;Load (AU);Rounds;Distance (km);Exact time (s);Notes;UTC offset;Start millisecond';

  test('reads its own export after an American spreadsheet has saved it', () => {
    const { rows } = parseLines([
      HEADER.replaceAll(';', ','),
      '5/14/2025,6:30:00 PM,Training,Judo,Randori,90,7,No,630,,,,,UTC-07:00,0',
    ]);
    expect(rows[0].start.startedAt).toBe(Date.parse('2025-05-14T18:30-07:00'));
  });

  test.each([
    ['Training;Judo;Randori;1h30;7/10', { durationMin: 90, rpe: 7 }],
    ['Training;;randori;90;7', { choices: { sport: 'judo', judoType: 'randori' } }],
    ['Training;BJJ;Randori;90;7', { choices: { sport: 'bjj', judoType: 'randori' } }],
    ['Training;Sumo;;90;7', { choices: { sport: 'other', judoType: 'other' } }],
    ['Gym;Judo;Randori;90;7', { choices: { kind: 'gym', gymFocus: ['maxStrength'] } }],
    ['Laufen;;;30;5;;;;800 m', { choices: { cardioMode: 'run' }, distanceKm: 0.8 }],
  ])('reads the hand-typed cells %s', (cells, expectedRow) => {
    expect(parseLines([HEADER, `14.05.2025;;${cells}`]).rows).toMatchObject([expectedRow]);
  });

  test('skips an added total', () => {
    const lines = [HEADER, '14.05.2025;;Training;Judo;Randori;90;7', 'Summe;;;;;90'];
    expect(parseLines(lines).refusals).toEqual([]);
  });

  test('names an added row with no RPE', () => {
    expect(parseLines([HEADER, '14.05.2025;;Gym;;;45']).refusals[0].cause).toBe('it has no RPE');
  });

  test('reads its own export after a German spreadsheet has saved it', () => {
    const { rows } = parseLines([
      HEADER,
      "04.05.2025;07:05:09;Cardio;;Run;27;5;Yes;135;;5,025;1591;'=1+1;UTC+05:30;12",
    ]);
    expect(rows).toMatchObject([
      {
        start: { startedAt: Date.parse('2025-05-04T07:05:09.012+05:30'), utcOffsetMin: 330 },
        distanceKm: 5.025,
        durationSec: 1591,
        isRpeEstimated: true,
        notes: '=1+1',
      },
    ]);
  });
});
