import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ThemeScope} from '../../context/ThemeContext';
import {getSideName, type Side} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {createScrim, Gradient} from '../common/Gradient';
import {PlayerBackdrop} from './PlayerBackdrop';

const SCORE_BOTTOM_SHARE = 0.8;
// Art that fills the height of a narrow column would be enlarged until it cuts the face.
const NARROW_ART_HEIGHT_SHARE = 0.66;
const SCRIM_STOPS = createScrim([0.32, 0], [0.62, 0.7], [1, 1]);

function PlayerNames({side, className}: {side: Side; className: string}): ReactElement {
  return (
    <View className="flex-1">
      {side.players.map(({seat, name}) => (
        <AppText key={seat} variant="subheading" numberOfLines={1} className={className}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

function OpposedScores({sides: [left, right]}: {sides: readonly Side[]}): ReactElement {
  return (
    <>
      <PlayerNames side={left} className="text-left" />
      <AppText variant="title" maxFontSizeMultiplier={1} style={{fontSize: 52}}>
        {left.score} – {right.score}
      </AppText>
      <PlayerNames side={right} className="text-right" />
    </>
  );
}

function ColumnScore({side}: {side: Side}): ReactElement {
  return (
    <View className="flex-1 items-center pb-2">
      <AppText variant="title" maxFontSizeMultiplier={1} style={{fontSize: 40}}>
        {side.score}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={1} className="-mt-1 max-w-full">
        {getSideName(side)}
      </AppText>
    </View>
  );
}

interface ScoreHeroProps {
  sides: readonly Side[];
  /** Of the art; the card grows beyond it to fit `children`. */
  height: number;
  /** The action that continues the game or match. */
  children: ReactNode;
}

/** A game or a match that is under way: Legend art under the scores. Dark in both themes. */
export function ScoreHero({sides, height, children}: ScoreHeroProps): ReactElement {
  const players = sides.flatMap(side => side.players);
  const artHeight = players.length > 2 ? height * NARROW_ART_HEIGHT_SHARE : height;
  return (
    <ThemeScope scheme="dark" className="overflow-hidden rounded-xl bg-black">
      <View className="absolute inset-x-0 top-0" style={{height: artHeight}}>
        <PlayerBackdrop players={players} />
        <Gradient direction="down" stops={SCRIM_STOPS} />
      </View>
      <View
        accessible
        aria-label={sides.map(side => `${getSideName(side)} ${side.score}`).join(', ')}
        className="justify-end px-3.5"
        style={{height: height * SCORE_BOTTOM_SHARE}}>
        <View className="flex-row items-center gap-2">
          {sides.length === 2 ? (
            <OpposedScores sides={sides} />
          ) : (
            sides.map(side => <ColumnScore key={side.seat} side={side} />)
          )}
        </View>
      </View>
      <View className="px-3.5 pb-3.5">{children}</View>
    </ThemeScope>
  );
}
