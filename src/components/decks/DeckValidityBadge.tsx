import type {ReactElement} from 'react';
import type {DeckFormat} from '../../domain/decks/deck';
import {FORMAT_RULES} from '../../domain/decks/validation/formatRules';
import {Badge} from '../common/Badge';

interface DeckValidityBadgeProps {
  isValid: boolean;
  format: DeckFormat;
}

export function formatValidity({isValid, format}: DeckValidityBadgeProps): string {
  return `${isValid ? 'Valid' : 'Invalid'} · ${FORMAT_RULES[format].label}`;
}

export function DeckValidityBadge(props: DeckValidityBadgeProps): ReactElement {
  return (
    <Badge
      label={formatValidity(props)}
      tone={props.isValid ? 'success' : 'error'}
      icon={props.isValid ? 'check' : 'alert-circle'}
    />
  );
}
