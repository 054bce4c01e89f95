import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {addQuarterTurn} from '../../domain/games/boardLayout';
import {setSideRotation} from '../../domain/games/edits';
import type {Orientation} from '../../domain/games/game';
import {getSide, getSideName} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {SegmentedControl} from '../common/SegmentedControl';
import {Stepper} from '../common/Stepper';
import type {SeatPromptProps} from './seatPrompt';

const TILE_PROPS = {variant: 'secondary', isCompact: true, className: 'flex-1'} as const;

interface FrameMenuDialogProps extends SeatPromptProps {
  orientation: Orientation;
}

export function FrameMenuDialog({
  game,
  seat,
  rotation,
  orientation,
  actions,
}: FrameMenuDialogProps): ReactElement {
  const side = getSide(game, seat);
  const [playerSeat, setPlayerSeat] = useState(seat);
  const player = game.players[playerSeat];

  function rotateFrame(degrees: 90 | -90): void {
    actions.editGame(current =>
      setSideRotation(current, seat, orientation, addQuarterTurn(rotation, degrees)),
    );
    actions.closePrompt();
  }

  return (
    <Dialog title={getSideName(side)} rotation={rotation} onClose={actions.closePrompt}>
      {side.players.length > 1 && (
        <SegmentedControl
          label="Teammate"
          options={side.players.map(teammate => ({value: teammate.seat, label: teammate.name}))}
          value={playerSeat}
          onChange={setPlayerSeat}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          {...TILE_PROPS}
          label="Rename"
          icon="pencil"
          onPress={() => actions.startRenaming(player)}
        />
        <Button
          {...TILE_PROPS}
          label="Legend"
          accessibilityLabel="Change Legend"
          icon="cards"
          onPress={() => actions.openPrompt({kind: 'legend', seat: playerSeat})}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          {...TILE_PROPS}
          label="Turn left"
          icon="rotate-left"
          onPress={() => rotateFrame(-90)}
        />
        <Button
          {...TILE_PROPS}
          label="Turn right"
          icon="rotate-right"
          onPress={() => rotateFrame(90)}
        />
      </View>
      {player.xp === null ? (
        <Button
          label="Track XP"
          icon="star-four-points"
          variant="secondary"
          isCompact
          onPress={() => actions.setXp(playerSeat, 0)}
        />
      ) : (
        <View className="flex-row items-center gap-2">
          <AppText variant="subheading" className="flex-1 pl-1">
            XP
          </AppText>
          <Stepper
            label="XP"
            value={player.xp}
            min={0}
            max={Infinity}
            isHighlighted
            onChange={xp => actions.setXp(playerSeat, xp)}
          />
          <Button
            label="Clear"
            accessibilityLabel="Clear XP"
            variant="secondary"
            isCompact
            onPress={() => actions.setXp(playerSeat, null)}
          />
        </View>
      )}
      <Button label="Done" variant="text" isCompact onPress={actions.closePrompt} />
    </Dialog>
  );
}
