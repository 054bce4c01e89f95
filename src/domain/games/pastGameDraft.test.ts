import {START_TIME} from '../../../test/fixtures/games';
import {
  changeDraftSeating,
  chooseDraftResult,
  createPastGameDraft,
  getDraftResult,
  setDraftScore,
  type PastGameDraft,
} from './pastGameDraft';

function buildDraft(overrides: Partial<PastGameDraft> = {}) {
  return {...createPastGameDraft(START_TIME), ...overrides};
}

describe('getDraftResult', () => {
  it('is the side in the lead', () => {
    expect(getDraftResult(buildDraft({scores: [3, 8, 0, 0]}))).toBe(1);
  });

  it('is null while the scores are tied', () => {
    expect(getDraftResult(buildDraft({scores: [4, 4, 0, 0]}))).toBeNull();
  });

  it('is the chosen winner, also one who trails', () => {
    expect(getDraftResult(buildDraft({scores: [3, 6, 0, 0], chosenResult: 0}))).toBe(0);
  });

  it('ignores the score of a seat that was removed', () => {
    expect(getDraftResult(buildDraft({scores: [2, 1, 8, 0]}))).toBe(0);
  });
});

describe('chooseDraftResult', () => {
  it('gives the winning team the target score when no score is entered', () => {
    const draft = changeDraftSeating(buildDraft(), 'teams');

    expect(chooseDraftResult(draft, 2).scores).toEqual([0, 11, 0, 0]);
  });

  it('moves the target score when another winner is chosen', () => {
    const draft = chooseDraftResult(buildDraft(), 0);

    expect(chooseDraftResult(draft, 1).scores).toEqual([0, 8, 0, 0]);
  });

  it('keeps the scores that were entered', () => {
    const draft = setDraftScore(buildDraft(), 1, 2);

    expect(chooseDraftResult(draft, 0).scores).toEqual([0, 2, 0, 0]);
  });
});

describe('changeDraftSeating', () => {
  it('clears a winner and a first player whose seat is removed', () => {
    const draft = {...changeDraftSeating(buildDraft(), 4), chosenResult: 3, firstSeat: 3};

    expect(changeDraftSeating(draft, 2)).toMatchObject({chosenResult: null, firstSeat: null});
  });
});
