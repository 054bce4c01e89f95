import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Outcome} from '../../domain/stats/outcomes';
import {AppText} from '../common/AppText';

const OUTCOME_STYLES = {
  win: {letter: 'W', backgroundClass: 'bg-successContainer', color: 'success'},
  loss: {letter: 'L', backgroundClass: 'bg-errorContainer', color: 'error'},
  draw: {letter: 'D', backgroundClass: 'bg-surfaceRaised', color: 'textMuted'},
} as const;

interface RecentFormProps {
  /** Oldest first. */
  outcomes: readonly Outcome[];
  size?: number;
}

export function RecentForm({outcomes, size = 20}: RecentFormProps): ReactElement {
  return (
    <View
      role="img"
      accessible
      aria-label={`Recent form, oldest first: ${outcomes.join(', ')}`}
      className="flex-row gap-1">
      {outcomes.map((outcome, index) => {
        const {letter, backgroundClass, color} = OUTCOME_STYLES[outcome];
        return (
          <View
            key={index}
            className={`items-center justify-center rounded-md ${backgroundClass}`}
            style={{width: size, height: size}}>
            <AppText
              variant="captionStrong"
              color={color}
              allowFontScaling={false}
              style={{fontSize: Math.max(12, size / 2)}}>
              {letter}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
