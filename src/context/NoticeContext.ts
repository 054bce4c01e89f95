import {createContext, use} from 'react';
import type {Rotation} from '../domain/games/game';

export interface Notice {
  message: string;
  kind?: 'info' | 'success' | 'error';
  action?: {label: string; onPress: () => void};
  /** Shows the notice in the middle of the screen, turned toward one player. */
  rotation?: Rotation;
}

type ShowNotice = (notice: Notice) => void;

export const NoticeContext = createContext<ShowNotice>(() => {
  throw new Error('useNotice requires a NoticeProvider ancestor');
});

export function useNotice(): ShowNotice {
  return use(NoticeContext);
}

/** Hides a notice that has a `rotation`, which would cover an overlay that opens after it. */
export const HideCenteredNoticeContext = createContext<() => void>(() => {});
