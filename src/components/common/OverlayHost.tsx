import { useDialogStore } from '../../stores/dialog';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function OverlayHost() {
  const hasOpenSheet = useDialogStore(state => state.openSheetCount > 0);
  return (
    <>
      {!hasOpenSheet && <ToastHost />}
      <DialogHost />
    </>
  );
}
