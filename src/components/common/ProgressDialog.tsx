import type {ReactElement} from 'react';
import {Dialog} from './Dialog';
import {ProgressBar} from './ProgressBar';

interface ProgressDialogProps {
  title: string;
  fraction: number;
}

/** Blocks the screen during work that cannot be cancelled. */
export function ProgressDialog({title, fraction}: ProgressDialogProps): ReactElement {
  return (
    <Dialog title={title} message={`${Math.round(fraction * 100)}%`} onClose={() => {}}>
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}
