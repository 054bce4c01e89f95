import type {ReactElement} from 'react';
import {formatInteger} from '../../domain/common/text';
import {AppText} from './AppText';
import {Panel} from './Panel';

interface StatTileProps {
  label: string;
  value: string | number;
  /** A font size for a `value` that is too long for the default. */
  valueSize?: number;
}

/** Tiles share the width of a `flex-row` parent. */
export function StatTile({label, value, valueSize}: StatTileProps): ReactElement {
  const valueText = typeof value === 'number' ? formatInteger(value) : value;
  return (
    <Panel
      accessible
      aria-label={`${label}: ${valueText}`}
      className="flex-1 justify-between gap-0.5">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText
        variant="figureLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={valueSize !== undefined && {fontSize: valueSize}}>
        {valueText}
      </AppText>
    </Panel>
  );
}
