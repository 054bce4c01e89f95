import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {getDomainStyle, SEAT_DOMAINS} from '../../theme/domains';
import {CardArt} from './CardArt';
import {Gradient} from './Gradient';
import {Icon} from './Icon';

interface ArtBackdropProps {
  card: Card | undefined;
  /** Selects the colors when there is no card. */
  seat?: number;
  isTopAligned?: boolean;
}

/** Fills its parent with a card's art, over a dark domain gradient that is its placeholder. */
export const ArtBackdrop = memo(function ArtBackdropView({
  card,
  seat = 0,
  isTopAligned,
}: ArtBackdropProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const cardColors = card?.colors ?? SEAT_DOMAINS[seat];
  const firstDomain = getDomainStyle(cardColors[0]);
  const lastDomain = getDomainStyle(cardColors.at(-1));
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      className="pointer-events-none absolute inset-0 items-end justify-center overflow-hidden bg-black">
      <Gradient
        direction="diagonal"
        stops={[
          {offset: 0, color: firstDomain.color, opacity: 0.55},
          {offset: 1, color: lastDomain.color, opacity: 0.4},
        ]}
      />
      {size && (
        <Icon
          name={firstDomain.icon}
          size={Math.round(Math.min(size.width, size.height) * 0.85)}
          tint="#FFFFFF1F"
        />
      )}
      {card && size && <CardArt card={card} size={size} isTopAligned={isTopAligned} />}
    </View>
  );
});
