import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {EMPTY_FILTERS} from '../../domain/cards/cardFilters';
import {formatCount} from '../../domain/common/text';
import type {CardQueryState} from '../../hooks/useCardQuery';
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

interface ResultSheetProps extends SheetProps {
  title: string;
  onClear: () => void;
  children: ReactNode;
}

function ResultSheet({title, search, onClear, onClose, children}: ResultSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View className="flex-row gap-2">
        <Button label="Clear" variant="secondary" onPress={onClear} />
        <Button
          label={`Show ${formatCount(search.cards.length, 'card')}`}
          className="flex-1"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

export function FacetSheet({facetKey, ...sheet}: SheetProps & FacetOptionsProps): ReactElement {
  const {search} = sheet;
  return (
    <ResultSheet
      {...sheet}
      title={getFacet(facetKey, search).label}
      onClear={() => search.updateFilters({[facetKey]: []})}>
      <FacetOptions facetKey={facetKey} search={search} />
    </ResultSheet>
  );
}

export function AllFiltersSheet(sheet: SheetProps): ReactElement {
  const {search} = sheet;
  return (
    <ResultSheet {...sheet} title="Filters" onClear={() => search.updateFilters(EMPTY_FILTERS)}>
      <SegmentedControl
        label="Collection"
        options={OWNERSHIP_OPTIONS}
        value={search.query.filters.ownership}
        onChange={ownership => search.updateFilters({ownership})}
      />
      <View>
        {FACET_KEYS.filter(key => getFacet(key, search).options.length > 0).map(key => (
          <Section key={key} title={getFacet(key, search).label}>
            <View className="-mt-2">
              <FacetOptions facetKey={key} search={search} />
            </View>
          </Section>
        ))}
      </View>
      <ListGroup>
        <SwitchRow
          title="Show every printing"
          subtitle="Alternate art and reprints"
          isOn={!search.query.isGroupedByName}
          onChange={isOn => search.updateQuery({isGroupedByName: !isOn})}
        />
      </ListGroup>
    </ResultSheet>
  );
}
