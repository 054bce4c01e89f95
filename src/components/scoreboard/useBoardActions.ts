import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStores} from '../../context/AppContext';
import {renamePlayer, setPlayerXp} from '../../domain/games/edits';
import type {GameOutcome} from '../../domain/games/ending';
import type {Game, GamePlayer} from '../../domain/games/game';
import {requiresFinalPointCheck, type ScoreInput} from '../../domain/games/scoring';
import {getSide, getSideName} from '../../domain/games/sides';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useHaptics} from '../../hooks/useHaptics';

/** The dialog or sheet that is open over the board. */
export type BoardPrompt =
  | {kind: 'finalPoint' | 'winner' | 'menu' | 'legend'; seat: number}
  | {kind: 'tools' | 'endGame' | 'options' | 'time'};

export interface NameDraft {
  seat: number;
  text: string;
}

export interface FrameActions {
  /** Scores, or first asks the final-point question. */
  requestScore(input: ScoreInput): void;
  openPrompt(prompt: BoardPrompt): void;
  setXp(seat: number, xp: number | null): void;
  startRenaming(player: GamePlayer): void;
  setNameDraft(draft: NameDraft): void;
  finishRenaming(draft: NameDraft): void;
}

export interface BoardActions extends FrameActions {
  recordScore(input: ScoreInput): void;
  undoScore(): void;
  editGame(change: (game: Game) => Game): void;
  closePrompt(): void;
  /** Leaves a prompt that is already open, so that an answer in progress is not lost. */
  openTimePrompt(): void;
  endGame(outcome: GameOutcome): void;
}

interface BoardState {
  prompt: BoardPrompt | null;
  nameDraft: NameDraft | null;
  /** Keeps its identity between taps: each action reads the game from the store. */
  actions: BoardActions;
}

export function useBoardActions(gameId: string): BoardState {
  const gameStore = useStores().game;
  const navigation = useAppNavigation();
  const triggerHaptic = useHaptics();
  const [prompt, setPrompt] = useState<BoardPrompt | null>(null);
  const [nameDraft, setNameDraft] = useState<NameDraft | null>(null);

  const actions = useMemo((): BoardActions => {
    const editGame: BoardActions['editGame'] = change => gameStore.editGame(gameId, change);

    /** Runs `appendEvent`, and opens the winner dialog if its point leaves a side at the target. */
    function changeScore(appendEvent: () => void): void {
      const previousEvent = gameStore.getActiveGame(gameId)?.events.at(-1);
      appendEvent();
      const activeGame = gameStore.getActiveGame(gameId);
      const event = activeGame?.events.at(-1);
      if (!activeGame || !event || event === previousEvent) {
        return;
      }
      const isWinningPoint = event.delta > 0 && event.scoreAfter >= activeGame.game.targetScore;
      triggerHaptic(isWinningPoint ? 'success' : 'tap');
      AccessibilityInfo.announceForAccessibility(
        `${getSideName(getSide(activeGame.game, event.seat))}: ${event.scoreAfter}`,
      );
      setPrompt(isWinningPoint ? {kind: 'winner', seat: event.seat} : null);
    }

    function recordScore(input: ScoreInput): void {
      changeScore(() => gameStore.recordScoreEvent(gameId, input));
    }

    return {
      editGame,
      recordScore,
      setNameDraft,
      openPrompt: setPrompt,
      closePrompt: () => setPrompt(null),
      undoScore: () => changeScore(() => gameStore.undoScoreEvent(gameId)),
      requestScore(input) {
        const game = gameStore.getActiveGame(gameId)?.game;
        if (game && requiresFinalPointCheck(game, input)) {
          setPrompt({kind: 'finalPoint', seat: input.seat});
        } else {
          recordScore(input);
        }
      },
      setXp(seat, xp) {
        triggerHaptic('tap');
        editGame(game => setPlayerXp(game, seat, xp));
      },
      startRenaming({seat, name}) {
        setPrompt(null);
        setNameDraft({seat, text: name});
      },
      finishRenaming({seat, text}) {
        editGame(game => renamePlayer(game, seat, text));
        setNameDraft(null);
      },
      openTimePrompt() {
        setPrompt(current => current ?? {kind: 'time'});
      },
      endGame(outcome) {
        if (gameStore.getActiveGame(gameId)?.game.status === 'inProgress') {
          void gameStore.endGame(gameId, outcome);
          navigation.replace('GameSummary', {gameId});
        }
      },
    };
  }, [gameId, gameStore, navigation, triggerHaptic]);

  return {prompt, nameDraft, actions};
}
