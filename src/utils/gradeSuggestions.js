const DAN_GRADES = ['1st', '2nd', '3rd'].map((dan) => `Black belt, ${dan} dan`);

function listBjjGrades(color) {
  const stripes = ['1 stripe', '2 stripes', '3 stripes', '4 stripes'];
  return [`${color} belt`, ...stripes.map((stripeText) => `${color}, ${stripeText}`)];
}

const EXPERIENCE_LEVELS = ['Beginner', 'Intermediate', 'Advanced'];
const FIGHTER_LEVELS = ['Novice', 'Amateur', 'Elite amateur', 'Professional'];
const COLORED_BELTS = ['White', 'Yellow', 'Orange', 'Green', 'Blue', 'Purple', 'Brown'].map(
  (color) => `${color} belt`,
);

const GRADES_BY_SPORT = {
  judo: [
    'White belt, 6th kyu',
    'Yellow belt, 5th kyu',
    'Orange belt, 4th kyu',
    'Green belt, 3rd kyu',
    'Blue belt, 2nd kyu',
    'Brown belt, 1st kyu',
    ...DAN_GRADES,
  ],
  bjj: [...['White', 'Blue', 'Purple', 'Brown'].flatMap(listBjjGrades), 'Black belt'],
  sambo: ['3rd class', '2nd class', '1st class', 'Candidate Master of Sport', 'Master of Sport'],
  mma: FIGHTER_LEVELS,
  boxing: FIGHTER_LEVELS,
  kickboxing: [...COLORED_BELTS, 'Black belt', 'C class', 'B class', 'A class'],
  karate: [...COLORED_BELTS, ...DAN_GRADES],
  taekwondo: [
    'White belt, 10th kup',
    'Yellow belt, 8th kup',
    'Green belt, 6th kup',
    'Blue belt, 4th kup',
    'Red belt, 2nd kup',
    ...DAN_GRADES,
  ],
};

/** Returns the common grades of `sport`, lowest first. */
export function listGradeSuggestions(sport) {
  return GRADES_BY_SPORT[sport] ?? EXPERIENCE_LEVELS;
}
