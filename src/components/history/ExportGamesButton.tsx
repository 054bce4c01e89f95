import {lightFormat} from 'date-fns/lightFormat';
import {type ReactElement, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useServices, useStores} from '../../context/AppContext';
import {useThemeColors} from '../../context/ThemeContext';
import type {Game} from '../../domain/games/game';
import {formatGamesCsv} from '../../domain/stats/gamesCsv';
import {useEndedGames} from '../../hooks/useEndedGames';
import {useFileExport} from '../../hooks/useFileExport';
import {IconButton} from '../common/IconButton';

/** Saves every ended game as a CSV file. Absent while there is none. */
export function ExportGamesButton(): ReactElement | null {
  const {database} = useStores();
  const {getCurrentTime} = useServices();
  const colors = useThemeColors();
  const exportFile = useFileExport();
  const endedGames = useEndedGames();
  const [isExporting, setIsExporting] = useState(false);

  async function exportGames(games: readonly Game[]): Promise<void> {
    setIsExporting(true);
    const {decks} = await database.load(['decks']);
    await exportFile({
      name: `runetally-games-${lightFormat(getCurrentTime(), 'yyyy-MM-dd')}.csv`,
      mimeType: 'text/csv',
      text: await formatGamesCsv(games, decks),
    });
    setIsExporting(false);
  }

  if (!endedGames?.length) {
    return null;
  }
  if (isExporting) {
    return (
      <View className="h-11 w-11 items-center justify-center">
        <ActivityIndicator aria-label="Exporting games" color={colors.primary} />
      </View>
    );
  }
  return (
    <IconButton
      icon="tray-arrow-up"
      label="Export games as CSV"
      onPress={() => exportGames(endedGames)}
    />
  );
}
