const REMOVAL_TEXTS = {
  removed: (teamName) => ({
    title: `You’re no longer in ${teamName}`,
    subtitle: 'The coach removed you, and no longer sees your log.',
  }),
  'team-deleted': (teamName) => ({
    title: `${teamName} was deleted`,
    subtitle: 'Its coach no longer sees your log.',
  }),
  'coach-deleted': (teamName) => ({
    title: `${teamName} was deleted`,
    subtitle:
      'Its coach deleted their account, and their notes with it. No one else sees your log.',
  }),
};

/** Returns the { title, subtitle } of a profile's `removal`. */
export function describeRemoval({ reason, teamName }) {
  return REMOVAL_TEXTS[reason](teamName);
}

export function describeJoin({ teamName, coachName }) {
  return `You joined ${teamName}, coached by ${coachName}`;
}

/** parseTeamCode reads the code back from this text. */
export function formatInvitation({ name, code }) {
  return `Join ${name} on Matside with the team code ${code}`;
}
