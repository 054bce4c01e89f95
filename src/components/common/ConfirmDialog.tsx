import {type ReactElement, useRef} from 'react';
import {Button} from './Button';
import {Dialog} from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called at most once, after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const isConfirmed = useRef(false);

  function confirmOnce(): void {
    if (!isConfirmed.current) {
      isConfirmed.current = true;
      onClose();
      onConfirm();
    }
  }

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmOnce}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
