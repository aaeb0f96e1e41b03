// A finding is { priority, text, suggestion?, isCaution? }. The highest priorities are written up.
// The suggestion of a finding with `isCaution` precedes any that would add training.
export const PRIORITY = {
  competition: 14,
  injury: 13,
  // At most two findings outrank a lighter week, so it is always among the three written up.
  lighterWeek: 12,
  returnFromBreak: 11,
  aboveUsualLoad: 10,
  wellnessDecline: 9,
  noRestDay: 8,
  record: 7,
  loadComparison: 6,
  missedHabit: 5,
  wellnessImprovement: 4,
  effortChange: 3,
  streak: 2,
  // True of most weeks. These fill the remaining slots in rotation.
  routine: 1,
};
