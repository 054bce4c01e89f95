import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

export function Panel({className = '', ...viewProps}: ViewProps): ReactElement {
  return <View {...viewProps} className={`rounded-xl bg-surface p-3 ${className}`} />;
}
