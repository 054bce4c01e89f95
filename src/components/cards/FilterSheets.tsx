import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EMPTY_CARD_FILTERS} from '../../domain/cards/cardFilters';
import {formatCount} from '../../domain/common/text';
import type {CardQueryState} from '../../hooks/useCardQuery';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {ListGroup} from '../common/ListGroup';
import {Section} from '../common/Section';
import {SegmentedControl} from '../common/SegmentedControl';
import {Sheet} from '../common/Sheet';
import {SwitchRow} from '../common/SwitchRow';
import {FACET_KEYS, type FacetKey, getFacet} from './facets';

const OWNERSHIP_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'owned', label: 'Owned'},
  {value: 'missing', label: 'Missing'},
] as const;

interface SheetProps {
  search: CardQueryState;
  onClose: () => void;
}

interface FacetOptionsProps {
  facetKey: FacetKey;
  search: CardQueryState;
}

function FacetOptions({facetKey, search}: FacetOptionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {getFacet(facetKey, search).options.map(({label, icon, isSelected, toggle}) => (
        <Chip key={label} label={label} leading={icon} isSelected={isSelected} onPress={toggle} />
      ))}
    </View>
  );
}

function ResultButtons({
  search,
  onClear,
  onClose,
}: SheetProps & {onClear: () => void}): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button label="Clear" variant="secondary" onPress={onClear} />
      <Button
        label={`Show ${formatCount(search.cards.length, 'card')}`}
        className="flex-1"
        onPress={onClose}
      />
    </View>
  );
}

export function FacetSheet({
  facetKey,
  search,
  onClose,
}: SheetProps & FacetOptionsProps): ReactElement {
  return (
    <Sheet title={getFacet(facetKey, search).label} onClose={onClose}>
      <FacetOptions facetKey={facetKey} search={search} />
      <ResultButtons
        search={search}
        onClear={() => search.updateFilters({[facetKey]: []})}
        onClose={onClose}
      />
    </Sheet>
  );
}

export function AllFiltersSheet({search, onClose}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Sheet isFullHeight title="Filters" onClose={onClose}>
      <BottomSheetScrollView>
        <View className="gap-3">
          <SegmentedControl
            label="Collection"
            options={OWNERSHIP_OPTIONS}
            value={search.query.filters.ownership}
            onChange={ownership => search.updateFilters({ownership})}
          />
          <ListGroup>
            <SwitchRow
              title="Show every printing"
              subtitle="Alternate art and reprints"
              isOn={!search.query.isGroupedByName}
              onChange={isOn => search.updateQuery({isGroupedByName: !isOn})}
            />
          </ListGroup>
          <View>
            {FACET_KEYS.filter(key => getFacet(key, search).options.length > 0).map(key => (
              <Section key={key} title={getFacet(key, search).label}>
                <View className="-mt-2">
                  <FacetOptions facetKey={key} search={search} />
                </View>
              </Section>
            ))}
          </View>
        </View>
      </BottomSheetScrollView>
      <View style={{paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN)}}>
        <ResultButtons
          search={search}
          onClear={() => search.updateFilters(EMPTY_CARD_FILTERS)}
          onClose={onClose}
        />
      </View>
    </Sheet>
  );
}
