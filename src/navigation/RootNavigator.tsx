import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';
import {RoundAlarms} from '../components/play/RoundAlarms';
import {useThemeColors, useThemeScheme} from '../context/ThemeContext';
import {CardDetailScreen} from '../screens/cards/CardDetailScreen';
import {CollectionImportScreen} from '../screens/cards/CollectionImportScreen';
import {QuickAddScreen} from '../screens/cards/QuickAddScreen';
import {DeckDetailScreen} from '../screens/decks/DeckDetailScreen';
import {DeckExportScreen} from '../screens/decks/DeckExportScreen';
import {DeckImportScreen} from '../screens/decks/DeckImportScreen';
import {DeckWizardScreen} from '../screens/decks/DeckWizardScreen';
import {MissingCardsScreen} from '../screens/decks/MissingCardsScreen';
import {SampleHandScreen} from '../screens/decks/SampleHandScreen';
import {NewGameScreen} from '../screens/play/NewGameScreen';
import {ScoreboardScreen} from '../screens/play/ScoreboardScreen';
import {EditGameScreen} from '../screens/records/EditGameScreen';
import {GameDetailScreen} from '../screens/records/GameDetailScreen';
import {GameSummaryScreen} from '../screens/records/GameSummaryScreen';
import {LogGameScreen} from '../screens/records/LogGameScreen';
import {MatchSummaryScreen} from '../screens/records/MatchSummaryScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {BackupScreen} from '../screens/settings/BackupScreen';
import {FeedbackScreen} from '../screens/settings/FeedbackScreen';
import {GameListScreen} from '../screens/stats/GameListScreen';
import {LegendMatchupsScreen} from '../screens/stats/LegendMatchupsScreen';
import {PlayerDetailScreen} from '../screens/stats/PlayerDetailScreen';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false, freezeOnBlur: true}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        {/* Play */}
        <Stack.Screen name="NewGame" component={NewGameScreen} />
        <Stack.Screen
          name="Scoreboard"
          component={ScoreboardScreen}
          // A hand that reaches across the table must not swipe the board away.
          options={{gestureEnabled: false, animation: 'fade'}}
        />

        {/* Ended games */}
        <Stack.Screen name="GameSummary" component={GameSummaryScreen} />
        <Stack.Screen name="GameDetail" component={GameDetailScreen} />
        <Stack.Screen name="MatchSummary" component={MatchSummaryScreen} />
        <Stack.Screen name="LogGame" component={LogGameScreen} />
        <Stack.Screen name="EditGame" component={EditGameScreen} />

        {/* Cards */}
        <Stack.Screen
          name="CardDetail"
          component={CardDetailScreen}
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
        <Stack.Screen name="CollectionImport" component={CollectionImportScreen} />

        {/* Decks */}
        <Stack.Screen name="DeckDetail" component={DeckDetailScreen} />
        <Stack.Screen name="DeckWizard" component={DeckWizardScreen} />
        <Stack.Screen name="MissingCards" component={MissingCardsScreen} />
        <Stack.Screen name="SampleHand" component={SampleHandScreen} />

        {/* Deck import and export */}
        <Stack.Screen name="DeckImport" component={DeckImportScreen} />
        <Stack.Screen name="DeckExport" component={DeckExportScreen} />

        {/* Stats */}
        <Stack.Screen name="LegendMatchups" component={LegendMatchupsScreen} />
        <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
        <Stack.Screen name="GameList" component={GameListScreen} />

        {/* Settings */}
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <RoundAlarms />
    </NavigationContainer>
  );
}
