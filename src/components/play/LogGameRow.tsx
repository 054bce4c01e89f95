import type {ReactElement} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ListRow} from '../common/ListRow';

export function LogGameRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="playlist-plus"
      title="Log a past game"
      subtitle="For one played without the Scoreboard"
      onPress={() => navigation.navigate('LogGame')}
    />
  );
}
