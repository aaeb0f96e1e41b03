import { View } from 'react-native';
import { SQUAD_FILTERS } from '../../domain/squad';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import ChipGroup from '../ChipGroup';
import Input from '../form/Input';
import IconButton from '../IconButton';

const FILTER_LABELS = { all: 'All', injured: 'Injured', watch: 'Watch' };

/** `filter` is { name, searchText }. `searchText` is null while the search box is closed. */
function SquadFilters({ rows, filter, onChange }) {
  const isSearching = filter.searchText !== null;
  // Without its first count, the row of chips fits one line of a small phone.
  const isNarrow = useIsNarrow();
  const options = Object.entries(FILTER_LABELS).map(([name, label]) => ({
    value: name,
    label:
      isNarrow && name === 'all' ? label : `${label} ${rows.filter(SQUAD_FILTERS[name]).length}`,
  }));

  return (
    <>
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <ChipGroup
            label="Show"
            options={options}
            value={filter.name}
            onChange={(name) => onChange({ ...filter, name })}
          />
        </View>
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          iconSize={20}
          variant="raised"
          label={isSearching ? 'Close search' : 'Search by name'}
          onPress={() => onChange({ ...filter, searchText: isSearching ? null : '' })}
        />
      </View>
      {isSearching && (
        <Input
          autoFocus
          label="Athlete’s name"
          placeholder="Search by name"
          returnKeyType="search"
          autoCorrect={false}
          value={filter.searchText}
          onChange={(searchText) => onChange({ ...filter, searchText })}
        />
      )}
    </>
  );
}

export default SquadFilters;
