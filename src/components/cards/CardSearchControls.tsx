import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {countActiveFilters} from '../../domain/cards/cardFilters';
import type {CardQueryState} from '../../hooks/useCardQuery';
import {useContentFrame} from '../../hooks/useContentFrame';
import {Chip, ChipRow} from '../common/Chip';
import {IconButton} from '../common/IconButton';
import {SearchField} from '../common/SearchField';
import {AllFiltersSheet, FacetSheet} from './FilterSheets';
import {type FacetKey, getFacet} from './facets';

export type SearchChip = FacetKey | 'owned' | 'missing';

const OWNERSHIP_LABELS = {owned: 'Owned only', missing: 'Missing'};

interface FacetChipProps {
  facetKey: FacetKey;
  search: CardQueryState;
  onPress: () => void;
}

function FacetChip({facetKey, search, onPress}: FacetChipProps): ReactElement {
  const {label, options} = getFacet(facetKey, search);
  const selectedOptions = options.filter(option => option.isSelected);
  if (selectedOptions.length === 0) {
    return <Chip hasMenu label={label} onPress={onPress} />;
  }
  const [firstOption, ...otherOptions] = selectedOptions;
  const valueList = selectedOptions.map(option => option.label).join(', ');
  const shortLabel = `${firstOption.label}${otherOptions.length > 0 ? ` +${otherOptions.length}` : ''}`;
  return (
    <Chip
      hasMenu
      isSelected
      label={facetKey === 'costs' ? `${label} ${valueList}` : shortLabel}
      accessibilityLabel={`${label}: ${valueList}`}
      leading={firstOption.icon}
      onPress={onPress}
    />
  );
}

interface CardSearchControlsProps {
  search: CardQueryState;
  /** The chips to show, in order. The filter button offers every filter. */
  chips: readonly SearchChip[];
  placeholder?: string;
  /** The caller's own chips, which come first. */
  extraChips?: ReactNode;
}

/** The search field and filter chips. The parent provides the screen margins. */
export function CardSearchControls({
  search,
  chips,
  placeholder = 'Name or rules text',
  extraChips,
}: CardSearchControlsProps): ReactElement {
  const {openSheet, setOpenSheet} = search;
  const {isLandscape} = useContentFrame();
  const {text, filters} = search.query;
  const filterCount = countActiveFilters(filters);
  const closeSheet = (): void => setOpenSheet(null);

  function renderChip(chip: SearchChip): ReactElement {
    if (chip !== 'owned' && chip !== 'missing') {
      return (
        <FacetChip key={chip} facetKey={chip} search={search} onPress={() => setOpenSheet(chip)} />
      );
    }
    const isSelected = filters.ownership === chip;
    return (
      <Chip
        key={chip}
        label={OWNERSHIP_LABELS[chip]}
        isSelected={isSelected}
        onPress={() => search.updateFilters({ownership: isSelected ? 'all' : chip})}
      />
    );
  }

  return (
    <View className={`gap-1.5 ${isLandscape ? 'flex-row' : ''}`}>
      <View className={isLandscape ? 'w-2/5' : 'w-full'}>
        <SearchField
          label="Search cards"
          placeholder={placeholder}
          value={text}
          onChangeText={newText => search.updateQuery({text: newText})}
          trailing={
            <View>
              <IconButton
                icon="tune-variant"
                label={filterCount > 0 ? `Filters, ${filterCount} in use` : 'Filters'}
                color={filterCount > 0 ? 'primary' : 'textMuted'}
                onPress={() => setOpenSheet('all')}
              />
              {filterCount > 0 && (
                <View className="pointer-events-none absolute right-1.5 top-1.5 h-2 w-2 rounded-full bg-primary" />
              )}
            </View>
          }
        />
      </View>
      <View className={`-mr-4 pr-4 ${isLandscape ? 'flex-1 overflow-hidden pl-1' : '-ml-4 pl-4'}`}>
        <ChipRow>
          {extraChips}
          {chips.map(renderChip)}
        </ChipRow>
      </View>
      {openSheet === 'all' && <AllFiltersSheet search={search} onClose={closeSheet} />}
      {openSheet !== 'all' && openSheet !== null && (
        <FacetSheet facetKey={openSheet} search={search} onClose={closeSheet} />
      )}
    </View>
  );
}
