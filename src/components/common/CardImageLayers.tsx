import {type ReactElement, useEffect, useState} from 'react';
import {useServices} from '../../context/AppContext';
import type {Card} from '../../domain/cards/card';
import {subscribeToReconnect} from '../../services/subscribeToReconnect';

export type ImageQuality = 'thumbnail' | 'full';

/** An image that failed to load is mounted again when the device is back online. */
function RetryingImage({uri}: {uri: string}): ReactElement | null {
  const {CachedImage, connectivity} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(
    () => (hasFailed ? subscribeToReconnect(connectivity, () => setHasFailed(false)) : undefined),
    [connectivity, hasFailed],
  );
  return hasFailed ? null : <CachedImage uri={uri} onError={() => setHasFailed(true)} />;
}

interface CardImageLayersProps {
  card: Card;
  quality: ImageQuality;
}

/**
 * The card's image, filling the parent; nothing until it loads. The thumbnail is drawn under the
 * full image, because it is smaller and more often cached.
 */
export function CardImageLayers({card, quality}: CardImageLayersProps): ReactElement {
  const thumbnailUrl = card.thumbnailUrl ?? card.imageUrl;
  const uris = new Set(quality === 'full' ? [thumbnailUrl, card.imageUrl] : [thumbnailUrl]);
  return (
    <>
      {[...uris].filter(Boolean).map(uri => (
        <RetryingImage key={uri} uri={uri} />
      ))}
    </>
  );
}
