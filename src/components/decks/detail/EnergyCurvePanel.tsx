import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DeckProfile} from '../../../domain/decks/deckProfile';
import {AppText} from '../../common/AppText';
import {Panel} from '../../common/Panel';

const MAX_BAR_HEIGHT = 50;
const MIN_BAR_HEIGHT = 3;

interface EnergyCurvePanelProps {
  profile: DeckProfile;
}

export function EnergyCurvePanel({profile}: EnergyCurvePanelProps): ReactElement {
  const {energyCurve, averageCost} = profile;
  const maxCount = Math.max(1, ...energyCurve.map(({count}) => count));
  const title =
    averageCost === null ? 'Energy curve' : `Energy curve · average ${averageCost.toFixed(1)}`;
  const description = energyCurve.map(({label, count}) => `${count} at cost ${label}`).join(', ');

  return (
    <Panel
      accessible
      aria-label={`${title}: ${description}`}
      className="flex-[1.9] justify-between gap-1.5">
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <View className="flex-row items-end gap-1">
        {energyCurve.map(({label, count}) => (
          <View key={label} className="flex-1 items-center gap-0.5">
            <AppText variant="small" color={count > 0 ? 'text' : 'textMuted'}>
              {count}
            </AppText>
            <View
              className={`w-full rounded ${count > 0 ? 'bg-primary' : 'bg-border'}`}
              style={{height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT)}}
            />
            <AppText variant="small" color="textMuted" numberOfLines={1}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}
