import type {ReactNode} from 'react';
import {type FilterValues, MAX_COST_FILTER} from '../../domain/cards/cardFilters';
import {type Catalog, getSetName} from '../../domain/cards/catalog';
import type {CardQueryState} from '../../hooks/useCardQuery';
import {DomainIcon} from '../common/DomainIcon';
import {RarityIcon} from './RarityIcon';

export type FacetKey = keyof FilterValues;

interface FacetOption {
  label: string;
  icon: ReactNode;
  isSelected: boolean;
  toggle(): void;
}

/** One filter, such as color, as the chips and the sheet show it. */
interface Facet {
  label: string;
  options: FacetOption[];
}

type FacetValues = {[Key in FacetKey]: FilterValues[Key][number]};

type FacetDefinitions = {
  [Key in FacetKey]: {
    label: string;
    formatValue?(value: FacetValues[Key], catalog: Catalog): string;
    renderIcon?(value: FacetValues[Key]): ReactNode;
  };
};

const FACET_DEFINITIONS: FacetDefinitions = {
  colors: {label: 'Color', renderIcon: color => <DomainIcon cardColor={color} />},
  rarities: {label: 'Rarity', renderIcon: rarity => <RarityIcon rarity={rarity} />},
  types: {label: 'Type'},
  setCodes: {label: 'Set', formatValue: (setCode, catalog) => getSetName(catalog, setCode)},
  costs: {label: 'Cost', formatValue: cost => `${cost}${cost === MAX_COST_FILTER ? '+' : ''}`},
};

export const FACET_KEYS = Object.keys(FACET_DEFINITIONS) as FacetKey[];

export function getFacet<Key extends FacetKey>(key: Key, search: CardQueryState): Facet {
  const {label, formatValue, renderIcon} = FACET_DEFINITIONS[key];
  const selectedValues = search.query.filters[key] as readonly FacetValues[Key][];
  const availableValues = search.filterOptions[key] as readonly FacetValues[Key][];
  // A selected value stays listed when no card has it any more, so that it can be cleared.
  const options = [...new Set([...availableValues, ...selectedValues])].map(value => {
    const isSelected = selectedValues.includes(value);
    const toggledValues = isSelected
      ? selectedValues.filter(selectedValue => selectedValue !== value)
      : [...selectedValues, value];
    return {
      label: formatValue?.(value, search.catalog) ?? String(value),
      icon: renderIcon?.(value),
      isSelected,
      toggle: () => search.updateFilters({[key]: toggledValues}),
    };
  });
  return {label, options};
}
