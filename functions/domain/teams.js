export const MAX_TEAMS_PER_COACH = 20;
