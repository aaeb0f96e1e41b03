import { useState } from 'react';
import { getSportLabel } from '../../../functions/domain/sports';
import ChipGroup from '../ChipGroup';
import ScrollingChipGroup from '../ScrollingChipGroup';

// More may not fit on one line, and the live screen has no room for a second.
const MAX_FIXED_SPORT_COUNT = 3;

function toSportOptions(sports) {
  return sports.map((sport) => ({ value: sport, label: getSportLabel(sport) }));
}

/** A line that scrolls starts with the initial `value`, so that the selection is in view. */
function SportChips({ sports, value, onChange }) {
  const [initialSport] = useState(value);
  const groupProps = { label: 'Sport', value, onChange };
  if (sports.length <= MAX_FIXED_SPORT_COUNT)
    return <ChipGroup options={toSportOptions(sports)} {...groupProps} />;

  const sortedSports = [...new Set([initialSport, ...sports])];
  return <ScrollingChipGroup options={toSportOptions(sortedSports)} {...groupProps} />;
}

export default SportChips;
