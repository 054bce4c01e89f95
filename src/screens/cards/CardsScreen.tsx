import type {ReactElement} from 'react';
import {Screen} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';

export function CardsScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Cards" />
    </Screen>
  );
}
