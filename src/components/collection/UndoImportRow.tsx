import {type ReactElement, useState} from 'react';
import {useStores} from '../../context/AppContext';
import {useNotice} from '../../context/NoticeContext';
import {useStoredSelector} from '../../hooks/useStoredRecords';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';

/** Offered from an import until the collection next changes. */
export function UndoImportRow(): ReactElement | null {
  const {isImportUndoable, undoImport} = useStores().collection;
  const showNotice = useNotice();
  const isUndoable = useStoredSelector('owned', owned => !!owned && isImportUndoable(owned));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!isUndoable) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="undo"
          title="Undo import"
          subtitle="Until you change a count or close the app"
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      {isDialogOpen && (
        <ConfirmDialog
          title="Undo the import?"
          message="Your collection goes back to how it was before."
          confirmLabel="Undo"
          onConfirm={() => {
            void undoImport();
            showNotice({message: 'Import undone'});
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
