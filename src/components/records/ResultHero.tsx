import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../../context/ThemeContext';
import {parseCardName} from '../../domain/cards/card';
import type {Game} from '../../domain/games/game';
import {formatSideNames, formatWin, type Side} from '../../domain/games/sides';
import {rankSides} from '../../domain/games/standings';
import {AppText} from '../common/AppText';
import {createScrim, Gradient} from '../common/Gradient';
import {Icon} from '../common/Icon';
import {PlayerBackdrop} from '../play/PlayerBackdrop';

const SCRIM_STOPS = createScrim([0, 0], [0.4, 0.7], [1, 0.94]);
const TITLE_FONT_SIZE = {min: 24, max: 38};
/** Characters times font size that fit on one line beside the score. */
const TITLE_LINE_CAPACITY = 480;

const STATUSES_WITHOUT_WINNER = {
  finished: {title: 'Draw', icon: 'equal'},
  abandoned: {title: 'Abandoned', icon: 'cancel'},
  inProgress: {title: 'Not decided yet', icon: 'timer-sand'},
} as const;

function getTitleFontSize(title: string): number {
  const {min, max} = TITLE_FONT_SIZE;
  return Math.max(min, Math.min(max, TITLE_LINE_CAPACITY / title.length));
}

/** Two Legends leave no room for their titles. */
function formatLegendNames({players}: Side): string {
  const names = players.flatMap(player => player.legendName ?? []);
  return names.length === 1
    ? names[0]
    : names.map(name => parseCardName(name).shortName).join(' & ');
}

interface ResultHeroProps {
  /** A game or a match. */
  result: Pick<Game, 'status' | 'winnerSeat'>;
  /** With points for a game, and with game wins for a match. */
  sides: readonly Side[];
  overline: string;
}

/** The result on the winner's Legend art, or on everyone's. It fills its parent. */
export function ResultHero({result, sides, overline}: ResultHeroProps): ReactElement {
  const [leader, ...others] = rankSides(sides, result.winnerSeat);
  const hasWinner = result.winnerSeat !== null;
  const players = hasWinner ? leader.players : [leader, ...others].flatMap(side => side.players);
  const {title, icon} = hasWinner
    ? {title: formatWin(leader), icon: 'crown' as const}
    : STATUSES_WITHOUT_WINNER[result.status];
  const subtitle = hasWinner ? formatLegendNames(leader) : formatSideNames([leader, ...others]);
  const accentColor = hasWinner ? 'winner' : 'text';

  return (
    <ThemeScope
      scheme="dark"
      className={`grow rounded-[22px] ${hasWinner ? 'bg-winner p-0.5' : 'bg-transparent'}`}>
      <View className="grow justify-end overflow-hidden rounded-[20px] bg-black">
        <View
          className="absolute inset-0"
          style={{opacity: result.status === 'abandoned' ? 0.55 : 1}}>
          <PlayerBackdrop players={players} className="gap-0.5" />
        </View>
        <View className="flex-row items-end gap-3 px-4 pb-3.5 pt-10">
          <Gradient direction="down" stops={SCRIM_STOPS} />
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={hasWinner ? 26 : 18} color={accentColor} />
              <AppText variant="overline" color={accentColor} numberOfLines={1} className="shrink">
                {overline}
              </AppText>
            </View>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={1.15}
              style={{fontSize: getTitleFontSize(title)}}>
              {title}
            </AppText>
            {subtitle !== '' && (
              <AppText variant="caption" numberOfLines={1} style={{fontSize: 14}}>
                {subtitle}
              </AppText>
            )}
          </View>
          {others.length === 1 && (
            <AppText variant="title" allowFontScaling={false} style={{fontSize: 46}}>
              {leader.score}–{others[0].score}
            </AppText>
          )}
        </View>
      </View>
    </ThemeScope>
  );
}
