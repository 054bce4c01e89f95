import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListGroup({children}: ListGroupProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row with the look of a `ListGroup`, for a virtualized list. */
export function ListGroupItem({isFirst, isLast, children}: ListGroupItemProps): ReactElement {
  return (
    <View
      className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
