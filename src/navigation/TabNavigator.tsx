import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {CardsScreen} from '../screens/cards/CardsScreen';
import {DecksScreen} from '../screens/decks/DecksScreen';
import {HomeScreen} from '../screens/play/HomeScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StatsScreen} from '../screens/stats/StatsScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false, freezeOnBlur: true}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Play" component={HomeScreen} />
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen name="Decks" component={DecksScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
