import {buildGame, buildScoreEvent, getTimeAfter} from '../../../test/fixtures/games';
import {buildTimeline, listScoreChanges} from './timeline';

const HOLD = buildScoreEvent({id: 'hold'});
const UNDO = buildScoreEvent({
  id: 'undo',
  kind: 'undo',
  delta: -1,
  scoreAfter: 0,
  undoneEventId: 'hold',
});

describe('buildTimeline', () => {
  it('gives the score of every side after each event', () => {
    const timeline = buildTimeline(buildGame({scores: [0, 0, 0]}), [
      HOLD,
      buildScoreEvent({id: 'second', seat: 2}),
    ]);

    expect(timeline.map(({scores}) => scores)).toEqual([
      [1, 0, 0],
      [1, 0, 1],
    ]);
  });

  it('gives one score per team', () => {
    const [entry] = buildTimeline(buildGame({isTeamGame: true}), [buildScoreEvent({seat: 2})]);

    expect(entry.scores).toEqual([0, 1]);
  });

  it('links an undo to the event that it reversed', () => {
    expect(buildTimeline(buildGame(), [HOLD, UNDO])[1].undoneEvent).toBe(HOLD);
  });

  it('keeps time from running backward when the device clock was set back', () => {
    const timeline = buildTimeline(buildGame(), [
      buildScoreEvent({id: 'first', at: getTimeAfter(5)}),
      buildScoreEvent({id: 'second', at: getTimeAfter(2)}),
    ]);

    expect(timeline.map(({elapsedMs}) => elapsedMs)).toEqual([300_000, 300_000]);
  });
});

describe('listScoreChanges', () => {
  it('leaves out an undo and the event that it reversed', () => {
    expect(listScoreChanges(buildTimeline(buildGame(), [HOLD, UNDO]))).toEqual([]);
  });

  it('leaves out a Conquer without a point', () => {
    const conquer = buildScoreEvent({kind: 'conquer', delta: 0, scoreAfter: 7});

    expect(listScoreChanges(buildTimeline(buildGame(), [conquer]))).toEqual([]);
  });
});
