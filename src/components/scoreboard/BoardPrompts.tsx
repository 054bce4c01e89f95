import type {ReactElement} from 'react';
import {type BoardLayout, getSeatRotation} from '../../domain/games/boardLayout';
import type {Game} from '../../domain/games/game';
import type {Match} from '../../domain/games/match';
import {ToolsSheet} from '../tools/ToolsSheet';
import {EndGameSheet} from './EndGameSheet';
import {FinalPointDialog} from './FinalPointDialog';
import {FrameMenuDialog} from './FrameMenuDialog';
import {GameOptionsSheet} from './GameOptionsSheet';
import {LegendPrompt} from './LegendPrompt';
import {TimeDialog} from './TimeDialog';
import {WinnerDialog} from './WinnerDialog';
import type {SeatPromptProps} from './seatPrompt';
import type {BoardActions, BoardPrompt} from './useBoardActions';

interface BoardPromptsProps {
  prompt: BoardPrompt;
  game: Game;
  match: Match | undefined;
  layout: BoardLayout;
  actions: BoardActions;
}

export function BoardPrompts({
  prompt,
  game,
  match,
  layout,
  actions,
}: BoardPromptsProps): ReactElement | null {
  const getSeatProps = (seat: number): SeatPromptProps => ({
    game,
    seat,
    actions,
    rotation: getSeatRotation(game, seat, layout),
  });

  switch (prompt.kind) {
    case 'finalPoint':
      return <FinalPointDialog {...getSeatProps(prompt.seat)} />;
    case 'winner':
      return <WinnerDialog {...getSeatProps(prompt.seat)} />;
    case 'menu':
      return <FrameMenuDialog {...getSeatProps(prompt.seat)} orientation={layout.orientation} />;
    case 'legend':
      return <LegendPrompt {...getSeatProps(prompt.seat)} />;
    case 'tools':
      return <ToolsSheet onClose={actions.closePrompt} />;
    case 'endGame':
      return (
        <EndGameSheet game={game} isBestOfThree={match?.winsRequired === 2} actions={actions} />
      );
    case 'options':
      return <GameOptionsSheet game={game} match={match} actions={actions} />;
    case 'time':
      return match?.clock ? (
        <TimeDialog game={game} matchId={match.id} clock={match.clock} actions={actions} />
      ) : null;
  }
}
