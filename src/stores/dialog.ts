import { create } from 'zustand';

export interface DialogButton {
  label: string;
  variant: 'primary' | 'secondary' | 'danger' | 'plainDanger';
}

interface DialogContent {
  title: string;
  message: string;
  buttons: DialogButton[];
}

interface DialogState {
  dialog: (DialogContent & { resolve(buttonIndex: number | null): void }) | null;
  /** A sheet covers the root's toasts, so it draws them while it is open. */
  openSheetCount: number;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null, openSheetCount: 0 }));

/** Resolves to the index of the pressed button, or null if the dialog is dismissed. */
export function showDialog(content: DialogContent): Promise<number | null> {
  closeDialog(null);
  return new Promise(resolve => useDialogStore.setState({ dialog: { ...content, resolve } }));
}

export function closeDialog(buttonIndex: number | null): void {
  useDialogStore.getState().dialog?.resolve(buttonIndex);
  useDialogStore.setState({ dialog: null });
}

export function showMessage(title: string, message: string): void {
  void showDialog({ title, message, buttons: [{ label: 'Got it', variant: 'primary' }] });
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  const buttons: DialogButton[] = [
    { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
    { label: cancelLabel, variant: 'secondary' },
  ];
  return (await showDialog({ title, message, buttons })) === 0;
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useDialogStore.setState(state => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useDialogStore.setState(state => ({ openSheetCount: state.openSheetCount - 1 }));
}
