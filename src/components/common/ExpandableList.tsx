import {type ReactElement, useState} from 'react';
import {Button} from './Button';
import {ListGroup} from './ListGroup';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 15;

interface ExpandableListProps<Row> {
  /** Names the rows for screen readers, such as "opponents". */
  label: string;
  rows: readonly Row[];
  initialRowCount?: number;
  renderRow: (row: Row) => ReactElement;
}

/** A `ListGroup` that starts with its first few rows. */
export function ExpandableList<Row>({
  label,
  rows,
  initialRowCount = INITIAL_ROW_COUNT,
  renderRow,
}: ExpandableListProps<Row>): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <ListGroup>
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > rowCount && (
        <Button
          label="Show more"
          accessibilityLabel={`Show more ${label}`}
          variant="text"
          isCompact
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
