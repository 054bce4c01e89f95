import type {ReactElement} from 'react';
import {Screen} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';

export function StatsScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Stats" />
    </Screen>
  );
}
