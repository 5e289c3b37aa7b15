import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export function InlineError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="small" color="errorText">
      {message}
    </AppText>
  ) : null;
}
