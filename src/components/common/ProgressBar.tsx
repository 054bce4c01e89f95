import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useThemeColors} from '../../context/ThemeContext';

// A translucent track is visible on every surface.
const TRACK_ALPHA_HEX = '40';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without a label the bar is decorative, beside text that gives the same figure. */
  label?: string;
  tint?: string;
}

export function ProgressBar({fraction, label, tint}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full"
      style={{backgroundColor: `${colors.textMuted}${TRACK_ALPHA_HEX}`}}>
      <View
        className="h-full rounded-full"
        style={{width: `${percent}%`, backgroundColor: tint ?? colors.primary}}
      />
    </View>
  );
}
