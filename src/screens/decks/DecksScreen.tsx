import type {ReactElement} from 'react';
import {Screen} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';

export function DecksScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Decks" />
    </Screen>
  );
}
