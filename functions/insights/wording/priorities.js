// A finding has these properties. The last three are optional.
// - key: identifies the claim. Two weeks with the same key have the same finding
// - priority: the highest priorities are written up
// - texts: variants of its sentence
// - headlines: variants of its headline, or null if it must not lead, as for a decline
// - suggestions: variants of its suggestion
// - isCaution: its suggestion precedes any other
// - addsTraining: its suggestion is left out of a week with a caution or an injury
export const PRIORITY = {
  competition: 15,
  injury: 14,
  // At most two findings outrank a lighter week, so it is always among the three written up.
  lighterWeek: 13,
  returnFromBreak: 12,
  aboveUsualLoad: 11,
  wellnessDecline: 10,
  noRestDay: 9,
  record: 8,
  loadComparison: 7,
  missedHabit: 6,
  wellnessImprovement: 5,
  effortChange: 4,
  streak: 3,
  steadyLoad: 2,
  // True of most weeks. These fill the remaining slots in rotation.
  routine: 1,
};
