import {type FunctionComponent, memo, type NamedExoticComponent} from 'react';
import {shallow} from 'zustand/shallow';

/** `memo` for props that are derived anew on each render: a list or object is compared by its entries. */
export function memoByContent<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) =>
    (Object.keys(next) as (keyof Props)[]).every(name => shallow(previous[name], next[name])),
  );
}
