import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Panel} from './Panel';

interface StatTileProps {
  label: string;
  value: string;
  /** A font size for a `value` that is too long for the default. */
  valueSize?: number;
}

/** Tiles share the width of a `flex-row` parent. */
export function StatTile({label, value, valueSize}: StatTileProps): ReactElement {
  return (
    <Panel accessible aria-label={`${label}: ${value}`} className="flex-1 justify-between gap-0.5">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText
        variant="figureLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={valueSize !== undefined && {fontSize: valueSize}}>
        {value}
      </AppText>
    </Panel>
  );
}
