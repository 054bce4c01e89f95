import {createRange} from '../common/lists';
import {MAX_PLAYER_COUNT, type Game} from './game';
import {createScoredGame, type PastGameInput} from './historyEdits';
import {changeSeating, type Seating} from './seating';
import {DEFAULT_GAME_SETUP} from './setup';
import {getLead, getSides} from './sides';

/** A past game while it is being entered. */
export interface PastGameDraft extends Omit<PastGameInput, 'result'> {
  /** `null` follows the scores. */
  chosenResult: PastGameInput['result'] | null;
  hasEnteredScores: boolean;
}

const INITIAL_SCORES = createRange(MAX_PLAYER_COUNT).map(() => 0);

export function createPastGameDraft(playedAt: string): PastGameDraft {
  const {players, isTeamGame, targetScore} = DEFAULT_GAME_SETUP;
  return {
    players,
    isTeamGame,
    targetScore,
    scores: INITIAL_SCORES,
    chosenResult: null,
    hasEnteredScores: false,
    firstSeat: null,
    playedAt,
    note: '',
  };
}

/** The draft's players and scores as an unstored game, for the rules that take one. */
export function previewDraft(draft: PastGameDraft): Game {
  return createScoredGame(draft, 'draft');
}

/** The chosen result, else the side in the lead. `null` while the top score is tied. */
export function getDraftResult(draft: PastGameDraft): PastGameDraft['chosenResult'] {
  const game = previewDraft(draft);
  const leader = getSides(game).find(({seat}) => getLead(game, seat) > 0);
  return draft.chosenResult ?? leader?.seat ?? null;
}

export function setDraftScore(
  draft: PastGameDraft,
  sideIndex: number,
  score: number,
): PastGameDraft {
  return {
    ...draft,
    scores: draft.scores.map((current, index) => (index === sideIndex ? score : current)),
    hasEnteredScores: true,
  };
}

/** Until a score is entered, the chosen winner has the target score. */
export function chooseDraftResult(
  draft: PastGameDraft,
  chosenResult: PastGameInput['result'],
): PastGameDraft {
  if (draft.hasEnteredScores) {
    return {...draft, chosenResult};
  }
  const winnerIndex = getSides(previewDraft(draft)).findIndex(({seat}) => seat === chosenResult);
  const scores = INITIAL_SCORES.map((_, index) => (index === winnerIndex ? draft.targetScore : 0));
  return {...draft, scores, chosenResult};
}

/** Other sides make the chosen result and first player meaningless, so both are cleared. */
export function changeDraftSeating(draft: PastGameDraft, seating: Seating): PastGameDraft {
  const fields = changeSeating(draft, seating);
  const hasSameSides =
    fields.isTeamGame === draft.isTeamGame && fields.players.length === draft.players.length;
  const scores = draft.hasEnteredScores ? draft.scores : INITIAL_SCORES;
  return hasSameSides ? draft : {...draft, ...fields, scores, chosenResult: null, firstSeat: null};
}
