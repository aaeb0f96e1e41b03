import { hasMedal } from '../../functions/domain/belts.js';

/** Returns the medals among `journeyEvents`, followed by the promotions and milestones. */
export function listTrophyEvents(journeyEvents, competitions) {
  const medalIds = new Set(competitions.filter(hasMedal).map(({ id }) => id));
  return [
    ...journeyEvents.filter(({ type, refId }) => type === 'competition' && medalIds.has(refId)),
    ...journeyEvents.filter(({ type }) => type === 'promotion' || type === 'milestone'),
  ];
}
