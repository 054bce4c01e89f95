import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {useContentFrame} from '../../hooks/useContentFrame';
import {Button} from '../common/Button';
import {CardImage} from '../common/CardImage';
import {Dialog} from '../common/Dialog';
import {CardBadges} from './CardBadges';
import {RulesText} from './RulesText';
import {getFittingCardWidth} from './cardSize';

const MAX_IMAGE_WIDTH = 244;
const MAX_IMAGE_HEIGHT_SHARE = 0.45;

interface CardPreviewDialogProps {
  card: Card;
  onClose: () => void;
  /** Controls for the card, such as a stepper, rendered above its rules text. */
  children?: ReactNode;
}

/** A card at reading size, without leaving the screen. */
export function CardPreviewDialog({card, onClose, children}: CardPreviewDialogProps): ReactElement {
  const maxImageHeight = useContentFrame().height * MAX_IMAGE_HEIGHT_SHARE;
  const imageWidth = getFittingCardWidth(card, {width: MAX_IMAGE_WIDTH, height: maxImageHeight});
  return (
    <Dialog
      title={card.name}
      header={<CardImage card={card} width={imageWidth} quality="full" />}
      onClose={onClose}>
      <View className="-mt-2 items-center">
        <CardBadges card={card} />
      </View>
      {children}
      <View className="py-1">
        <RulesText text={card.text} />
      </View>
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
