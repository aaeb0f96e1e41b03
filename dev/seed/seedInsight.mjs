import { readInsightRecords, readInsightsByWeek } from '../../functions/insights/insightRecords.js';
import { saveInsight } from '../../functions/insights/writeInsight.js';
import { updateAthleteState } from '../../functions/profiles/athleteState.js';

/** Writes the insight of any week, outside the schedule. */
export function seedInsight(db, { athleteId, weekStart }) {
  return updateAthleteState(db, athleteId, async (scope) => {
    const insightsByWeek = await readInsightsByWeek(scope, weekStart);
    const records = await readInsightRecords(scope, [weekStart]);
    saveInsight(scope, { weekStart, storedInsight: insightsByWeek.get(weekStart), records });
    return {};
  });
}
