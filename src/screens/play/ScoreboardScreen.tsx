import type {ReactElement} from 'react';
import {DoubleTapGuard} from '../../components/common/DoubleTapGuard';
import {LightStatusBar} from '../../components/common/LightStatusBar';
import {Board} from '../../components/scoreboard/Board';
import {ThemeScope} from '../../context/ThemeContext';
import {useActiveGame} from '../../hooks/useActiveGame';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {RootScreenProps} from '../../navigation/routes';

export function ScoreboardScreen({route}: RootScreenProps<'Scoreboard'>): ReactElement {
  // Absent only between the archiving of the game and the navigation to its Summary.
  const activeGame = useActiveGame(route.params.gameId);
  useKeepAwake();
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      <LightStatusBar />
      {activeGame && <Board activeGame={activeGame} />}
      <DoubleTapGuard />
    </ThemeScope>
  );
}
