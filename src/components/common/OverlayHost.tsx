import { useDialogStore } from '../../stores/dialog';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Draws toasts and dialogs, unless an open Sheet draws them. */
export function OverlayHost() {
  const hasOpenSheet = useDialogStore(state => state.openSheetCount > 0);
  return hasOpenSheet ? null : (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}
