const GRAPPLING_SPORTS = ['judo', 'bjj', 'wrestling', 'sambo'];

const FOCUS_GUIDES = {
  hypertrophy: {
    generalPurpose: 'Builds the muscle that fills out your weight class and stands up to contact.',
    grapplingPurpose:
      'Builds the muscle that fills out your weight class and holds up in grip fights.',
    typicalWork: 'Rows, presses and split squats: 3–4 sets of 8–12.',
  },
  explosivity: {
    generalPurpose: 'Turns strength into speed, for quicker feet and sharper attacks.',
    grapplingPurpose:
      'Turns strength into speed, for a faster entry and a sharper finish to the throw.',
    typicalWork: 'Cleans, jumps and medicine-ball slams: 3–5 fast reps with full rest.',
  },
  maxStrength: {
    generalPurpose: 'Raises the force behind every attack, and keeps your stance solid.',
    grapplingPurpose: 'Raises the force you have for breaking posture, lifting and holding down.',
    typicalWork: 'Squats, deadlifts and weighted pull-ups: 3–5 heavy sets of 1–5.',
  },
  cardio: {
    generalPurpose: 'Keeps you attacking to the end, and brings you back between rounds.',
    grapplingPurpose: 'Keeps you attacking to the end, and brings you back between bouts.',
    typicalWork: 'Circuits, sled pushes and rower intervals, in rounds as long as you fight.',
  },
  mobility: {
    generalPurpose: 'Gives your hips and shoulders the range to turn, reach and evade.',
    grapplingPurpose: 'Gives your hips and shoulders the range for deep entries and groundwork.',
    typicalWork: 'Hip, shoulder and upper-back drills, with slow loaded stretches.',
  },
};

/** Returns { purpose, typicalWork }, in words that fit all of the athlete's `sports`. */
export function getFocusGuide(focus, sports) {
  const { generalPurpose, grapplingPurpose, typicalWork } = FOCUS_GUIDES[focus];
  const isGrappler = sports.every((sport) => GRAPPLING_SPORTS.includes(sport));
  return { purpose: isGrappler ? grapplingPurpose : generalPurpose, typicalWork };
}
