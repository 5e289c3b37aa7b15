import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

interface DialogContent {
  title: string;
  submitLabel: string;
  children: ReactNode;
}

interface DeviceDialogProps extends DialogContent {
  onSubmit(values: FormData): void;
  onCancel(): void;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A modal form that replaces a dialog of the phone's operating system. */
export function DeviceDialog({
  title,
  submitLabel,
  children,
  onSubmit,
  onCancel,
}: DeviceDialogProps) {
  return (
    <dialog ref={openModal} className="device-dialog" aria-label={title} onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onSubmit(new FormData(event.currentTarget));
        }}
      >
        <h2>{title}</h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">{submitLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}

/** Shows a dialog outside the app's tree. Resolves to its values, or to null if it is cancelled. */
export async function showDialog(content: DialogContent): Promise<FormData | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const values = await new Promise<FormData | null>(resolve => {
    root.render(<DeviceDialog {...content} onSubmit={resolve} onCancel={() => resolve(null)} />);
  });
  root.unmount();
  container.remove();
  return values;
}
