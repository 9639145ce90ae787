import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

interface DialogContent {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  colorScheme?: 'light' | 'dark';
  children: ReactNode;
}

interface DialogProps extends DialogContent {
  onClose: (isConfirmed: boolean) => void;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function Dialog({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive,
  colorScheme,
  children,
  onClose,
}: DialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={openModal}
      aria-label={title}
      style={{ colorScheme }}
      onClose={(event) => onClose(event.currentTarget.returnValue === 'confirm')}
      // React bubbles a portal's events to the Pressable that rendered it.
      onClick={(event) => event.stopPropagation()}
    >
      <form method="dialog">
        <h2>{title}</h2>
        {children}
        <footer>
          <button value="confirm" className={isDestructive ? 'destructive' : undefined}>
            {confirmLabel}
          </button>
          {cancelLabel !== undefined && <button formNoValidate>{cancelLabel}</button>}
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}

/** Resolves to true when the user confirms. */
export function showDialog(content: DialogContent): Promise<boolean> {
  const root = createRoot(document.createElement('div'));
  return new Promise<boolean>((resolve) => {
    root.render(<Dialog {...content} onClose={resolve} />);
  }).finally(() => root.unmount());
}
