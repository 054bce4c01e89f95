import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../../context/ThemeContext';
import {type LegendReference, useLegendCard} from '../../hooks/useLegendCard';
import type {IconName} from '../../theme/icons';
import {AppText} from '../common/AppText';
import {ArtBackdrop} from '../common/ArtBackdrop';
import {createScrim, Gradient} from '../common/Gradient';
import {Icon} from '../common/Icon';

const SCRIM_STOPS = createScrim([0, 1], [0.45, 0]);

interface StatsBannerProps {
  legend: LegendReference;
  icon: IconName;
  label: string;
  figure: string;
  caption: string;
}

/** One large figure beside a Legend's art. */
export function StatsBanner({
  legend,
  icon,
  label,
  figure,
  caption,
}: StatsBannerProps): ReactElement {
  const card = useLegendCard(legend);
  return (
    <ThemeScope
      scheme="dark"
      className="min-h-32 justify-center overflow-hidden rounded-xl bg-black px-4 py-3">
      <View className="absolute inset-y-0 right-0 w-[58%] max-w-72">
        <ArtBackdrop card={card} />
        <View className="absolute inset-y-0 -left-px right-0">
          <Gradient direction="right" stops={SCRIM_STOPS} />
        </View>
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color="winner" />
        <AppText variant="captionStrong" color="winner">
          {label}
        </AppText>
      </View>
      <AppText variant="title" maxFontSizeMultiplier={1} style={{fontSize: 52}}>
        {figure}
      </AppText>
      <AppText variant="label" numberOfLines={2} className="max-w-[52%]" style={{fontSize: 14}}>
        {caption}
      </AppText>
    </ThemeScope>
  );
}
