import {type ReactElement, useRef} from 'react';
import {View} from 'react-native';
import {useNotice} from '../../context/NoticeContext';
import {getSide, getSideName} from '../../domain/games/sides';
import {POINT_STYLES} from '../../theme/domains';
import {FIXED_COLORS} from '../../theme/tokens';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {Icon} from '../common/Icon';
import type {SeatPromptProps} from './seatPrompt';

export function FinalPointDialog({game, seat, rotation, actions}: SeatPromptProps): ReactElement {
  const showNotice = useNotice();
  const isAnswered = useRef(false);

  function recordAnswer(hasScoredEveryBattlefield: boolean): void {
    if (isAnswered.current) {
      return;
    }
    isAnswered.current = true;
    actions.recordScore({seat, kind: 'conquer', hasScoredEveryBattlefield});
    if (!hasScoredEveryBattlefield) {
      showNotice({message: 'No point: draw a card instead', rotation});
    }
  }

  return (
    <Dialog
      title={`Final point for ${getSideName(getSide(game, seat))}`}
      message="Did you score every battlefield this turn?"
      header={
        <View className="h-12 w-12 items-center justify-center rounded-full bg-conquer">
          <Icon name={POINT_STYLES.conquer.icon} size={28} tint={FIXED_COLORS.nearBlack} />
        </View>
      }
      rotation={rotation}
      closesOnBackdrop={false}
      onClose={actions.closePrompt}>
      <Button label="Yes, take the point" onPress={() => recordAnswer(true)} />
      <Button label="No, draw a card" variant="secondary" onPress={() => recordAnswer(false)} />
      <Button label="Cancel" variant="text" isCompact onPress={actions.closePrompt} />
    </Dialog>
  );
}
