import { WineFormGate } from '../components/cellar/WineFormGate';
import { TastingForm } from '../components/journal/TastingForm';
import type { ScreenProps } from '../navigation/routes';

export function TastingFormScreen({ route: { params } }: ScreenProps<'TastingForm'>) {
  const title = params.tastingId ? 'Edit tasting' : 'Log tasting';
  return (
    <WineFormGate title={title} purpose="log tastings" wineId={params.wineId}>
      {(member, wine) => (
        <TastingForm title={title} userId={member.id} wine={wine} params={params} />
      )}
    </WineFormGate>
  );
}
