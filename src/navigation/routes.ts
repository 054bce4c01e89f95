import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DeckStep} from '../domain/decks/steps';
import type {StatsFilters} from '../domain/stats/filters';
import type {GameQuery} from '../domain/stats/gameQuery';
import type {LegendName} from '../domain/stats/leaderboard';

export type TabParamList = {
  Play: undefined;
  Cards: undefined;
  Decks: undefined;
  Stats: {view: 'history' | 'leaderboard' | 'players'} | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Play
  NewGame: {deckId?: string} | undefined;
  Scoreboard: {gameId: string};

  // Ended games
  GameSummary: {gameId: string};
  GameDetail: {gameId: string};
  MatchSummary: {matchId: string};
  LogGame: undefined;
  EditGame: {gameId: string};

  // Cards
  CardDetail: {cardId: string; resultIds?: string[]};
  QuickAdd: {setCode?: string} | undefined;
  CollectionImport: undefined;

  // Decks
  DeckDetail: {deckId: string};
  /** `deckId` names a deck or a draft. Without it the wizard starts a new deck. */
  DeckWizard: {deckId?: string; step?: DeckStep} | undefined;
  MissingCards: {deckId: string};
  SampleHand: {deckId: string};

  // Deck import and export
  DeckImport: undefined;
  DeckExport: {deckId: string; format: 'text' | 'simulator' | 'code'};

  // Stats
  PlayerDetail: {playerName: string};
  LegendMatchups: {legendName: LegendName; filters: StatsFilters};
  GameList: {title: string; subtitle?: string; query: GameQuery; filters?: StatsFilters};

  // Settings
  Backup: undefined;
  Feedback: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
