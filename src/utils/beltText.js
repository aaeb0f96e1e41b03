import { BELT_FLOORS } from '../../functions/domain/belts';
import { formatCount, formatInteger } from '../../functions/domain/formatting';
import { BELT_LABELS } from '../../functions/domain/labels';

const WEEKS_PER_YEAR = 52;

/** 'green' → 'Green training belt' */
export function formatTrainingBelt(belt) {
  return `${BELT_LABELS[belt]} training belt`;
}

/** 1000 → '1,000 hours of training' */
export function formatTrainingHours(hours) {
  return `${formatCount(hours, 'hour')} of training`;
}

export function formatGrade(grade) {
  return `Grade: ${grade}`;
}

/** '54 to blue', or at black '88 h to 500' */
export function describeNextGoal({ nextBelt, pointsToNext, milestone }) {
  if (nextBelt) return `${pointsToNext} to ${nextBelt}`;
  const { hours, nextHours } = milestone;
  if (!nextHours) return 'Every milestone reached';
  return `${formatInteger(nextHours - hours)} h to ${formatInteger(nextHours)}`;
}

/** 'about 12 weeks at your pace', in years from 2 years on */
export function describeEstimate(weekCount) {
  const duration =
    weekCount < 2 * WEEKS_PER_YEAR
      ? formatCount(weekCount, 'week')
      : formatCount(Math.round(weekCount / WEEKS_PER_YEAR), 'year');
  return `about ${duration} at your pace`;
}

/** Returns the { title, message } that announce a promotion. */
export function describePromotion({ belt, milestoneHours }, grade) {
  const locationText = 'in your Journey and your Trophy room.';
  if (!belt) {
    return {
      title: formatTrainingHours(milestoneHours),
      message: `You reached a milestone. It’s ${locationText}`,
    };
  }
  const points = formatCount(BELT_FLOORS[belt], 'point');
  const achievementText = milestoneHours
    ? `You reached ${points} and ${formatTrainingHours(milestoneHours)}. Both are ${locationText}`
    : `You reached ${points}. It’s ${locationText}`;
  const gradeText = grade ? `Your grade is still ${grade}.` : 'Only your club awards a grade.';
  return {
    title: `${formatTrainingBelt(belt)} earned`,
    message: `${achievementText} ${gradeText}`,
  };
}
