import type {ReactElement} from 'react';
import type {DeckFormat} from '../../domain/decks/deck';
import {FORMAT_RULES} from '../../domain/decks/validation/formatRules';
import {Badge} from '../common/Badge';

interface DeckValidityBadgeProps {
  isValid: boolean;
  format: DeckFormat;
  /** A solid fill, for contrast on art. */
  isSolid?: boolean;
}

export function formatValidity({isValid, format}: DeckValidityBadgeProps): string {
  return `${isValid ? 'Valid' : 'Invalid'} · ${FORMAT_RULES[format].label}`;
}

export function DeckValidityBadge(props: DeckValidityBadgeProps): ReactElement {
  const tone = props.isValid ? 'success' : 'error';
  return (
    <Badge
      label={formatValidity(props)}
      tone={props.isSolid ? `${tone}Solid` : tone}
      icon={props.isValid ? 'check' : 'alert-circle'}
    />
  );
}
