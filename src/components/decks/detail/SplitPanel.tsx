import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DeckProfile, LabeledCount} from '../../../domain/decks/deckProfile';
import {getDomainStyle} from '../../../theme/domains';
import {AppText} from '../../common/AppText';
import {DomainIcon} from '../../common/DomainIcon';
import {Panel} from '../../common/Panel';

/** Types differ by the strength of one color, so that they cannot be read as domains. */
const TYPE_OPACITIES = [1, 0.68, 0.44, 0.24];

interface SplitProps {
  title: string;
  counts: LabeledCount[];
  isByColor?: boolean;
}

function Split({title, counts, isByColor = false}: SplitProps): ReactElement {
  const segments = counts.map((item, index) => ({
    ...item,
    style: isByColor
      ? {backgroundColor: getDomainStyle(item.label).color}
      : {opacity: TYPE_OPACITIES[index] ?? TYPE_OPACITIES.at(-1)},
  }));
  const description = counts.map(({label, count}) => `${count} ${label}`).join(', ');
  return (
    <View accessible aria-label={`${title}: ${description}`} className="gap-2">
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments.map(({label, count, style}) => (
          <View key={label} className="bg-text" style={[{flex: count}, style]} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {segments.map(({label, count, style}) => (
          <View key={label} className="flex-row items-center gap-1.5">
            {isByColor ? (
              <DomainIcon cardColor={label} size={16} />
            ) : (
              <View className="h-2.5 w-2.5 rounded-full bg-text" style={style} />
            )}
            <AppText variant="caption" color="textMuted">
              {label} <AppText variant="captionStrong">{count}</AppText>
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

interface SplitPanelProps {
  profile: DeckProfile;
}

export function SplitPanel({profile}: SplitPanelProps): ReactElement | null {
  return profile.typeSplit.length === 0 ? null : (
    <Panel className="gap-3.5 pt-4">
      <Split title="Colors" counts={profile.colorSplit} isByColor />
      <Split title="Types" counts={profile.typeSplit} />
    </Panel>
  );
}
