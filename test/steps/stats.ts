import {openTab} from '../interactions';

export async function openStatsView(viewName: 'History' | 'Leaderboard' | 'Players') {
  await openTab('Stats');
  await openTab(viewName);
}
