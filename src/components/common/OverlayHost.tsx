import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToastStore } from '../../stores/toast';
import { joinDetails } from '../../utils/joinDetails';
import { DialogHost } from './DialogHost';

function ToastAnnouncement({ message }: { message: string }) {
  useAnnouncement(message);
  return null;
}

/** Shows dialogs, and announces each toast once, however many screens show it. */
export function OverlayHost() {
  const toasts = useToastStore(state => state.toasts);
  return (
    <>
      {toasts.map(toast => (
        <ToastAnnouncement key={toast.id} message={joinDetails(toast.message, toast.detail)} />
      ))}
      <DialogHost />
    </>
  );
}
