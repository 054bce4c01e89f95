import type {ReactElement} from 'react';
import {useServices} from '../../context/AppContext';
import type {Card} from '../../domain/cards/card';

export type ImageQuality = 'thumbnail' | 'full';

interface CardPictureProps {
  card: Card;
  quality: ImageQuality;
}

/**
 * The card's image, filling the parent; nothing until it loads. The thumbnail lies beneath the
 * full image, because it is smaller and more often cached.
 */
export function CardPicture({card, quality}: CardPictureProps): ReactElement {
  const {CachedImage} = useServices();
  const thumbnailUrl = card.thumbnailUrl ?? card.imageUrl;
  const uris = new Set(quality === 'full' ? [thumbnailUrl, card.imageUrl] : [thumbnailUrl]);
  return (
    <>
      {[...uris].filter(Boolean).map(uri => (
        <CachedImage key={uri} uri={uri} />
      ))}
    </>
  );
}
