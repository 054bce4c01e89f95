import type {Rectangle, Size} from '../common/geometry';
import {createRange} from '../common/lists';
import type {Game, Orientation, Rotation} from './game';
import {getSides, getSideSeat} from './sides';

interface FramePosition {
  bounds: Rectangle;
  /** Toward the nearest long edge of the table, until the player turns the frame. */
  defaultRotation: Rotation;
}

export interface ToolbarPosition {
  bounds: Rectangle;
  shape: 'row' | 'column' | 'quadrant';
}

export interface BoardLayout {
  orientation: Orientation;
  /** In the order of `getSides`. The first is at the bottom, where the phone's owner sits. */
  frames: FramePosition[];
  toolbar: ToolbarPosition;
}

const FRAME_GAP = 6;
const TOOLBAR_ROW_HEIGHT = 60;
const TOOLBAR_COLUMN_WIDTH = 72;

/** Stacked frames. The toolbar divides those that face the far edge from the rest. */
function getPortraitLayout(sideCount: number, {width, height}: Size): BoardLayout {
  const nearCount = Math.ceil(sideCount / 2);
  const frameHeight = (height - TOOLBAR_ROW_HEIGHT - FRAME_GAP * (sideCount - 2)) / sideCount;
  const frames = createRange(sideCount).map((index): FramePosition => {
    const isFar = index >= nearCount;
    const rowsAbove = sideCount - 1 - index;
    const top =
      rowsAbove * (frameHeight + FRAME_GAP) + (isFar ? 0 : TOOLBAR_ROW_HEIGHT - FRAME_GAP);
    return {bounds: {left: 0, top, width, height: frameHeight}, defaultRotation: isFar ? 180 : 0};
  });
  const toolbarTop = frames[nearCount].bounds.top + frameHeight;
  const bounds = {left: 0, top: toolbarTop, width, height: TOOLBAR_ROW_HEIGHT};
  return {orientation: 'portrait', frames, toolbar: {bounds, shape: 'row'}};
}

/** Two rows. Seats run around the table, and with three sides the toolbar takes the free quadrant. */
function getLandscapeLayout(sideCount: number, {width, height}: Size): BoardLayout {
  const frameHeight = (height - FRAME_GAP) / 2;
  const columnGap = sideCount === 3 ? FRAME_GAP : TOOLBAR_COLUMN_WIDTH;
  const frameWidth = (width - columnGap) / (sideCount === 2 ? 1 : 2);
  const createFrame = (row: 'top' | 'bottom', column: 'left' | 'right'): FramePosition => ({
    bounds: {
      left: column === 'left' ? 0 : frameWidth + columnGap,
      top: row === 'top' ? 0 : frameHeight + FRAME_GAP,
      width: frameWidth,
      height: frameHeight,
    },
    defaultRotation: row === 'top' ? 180 : 0,
  });
  const topLeft = createFrame('top', 'left');
  const otherFrames =
    sideCount === 2
      ? [topLeft]
      : [createFrame('bottom', 'right'), createFrame('top', 'right'), topLeft];
  const toolbar: ToolbarPosition =
    sideCount === 3
      ? {bounds: topLeft.bounds, shape: 'quadrant'}
      : {bounds: {left: frameWidth, top: 0, width: columnGap, height}, shape: 'column'};
  const frames = [createFrame('bottom', 'left'), ...otherFrames].slice(0, sideCount);
  return {orientation: 'landscape', frames, toolbar};
}

/** Divides `size`, the screen inside its safe area, among the frames and the toolbar. */
export function getBoardLayout(sideCount: number, size: Size): BoardLayout {
  return size.width > size.height
    ? getLandscapeLayout(sideCount, size)
    : getPortraitLayout(sideCount, size);
}

/** How the frame of the player at `seat` is turned, and so every prompt for that player. */
export function getSeatRotation(game: Game, seat: number, layout: BoardLayout): Rotation {
  const sideSeat = getSideSeat(game, seat);
  const index = getSides(game).findIndex(side => side.seat === sideSeat);
  return (
    game.players[sideSeat].rotation[layout.orientation] ?? layout.frames[index].defaultRotation
  );
}

export function addQuarterTurn(rotation: Rotation, degrees: 90 | -90): Rotation {
  return ((rotation + degrees + 360) % 360) as Rotation;
}

/** The rectangle that covers a container of `size` exactly once it is turned about its center. */
export function getUnrotatedBounds({width, height}: Size, rotation: Rotation): Rectangle {
  return rotation % 180 === 0
    ? {left: 0, top: 0, width, height}
    : {left: (width - height) / 2, top: (height - width) / 2, width: height, height: width};
}
