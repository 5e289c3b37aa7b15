import { BottleForm } from '../components/cellar/BottleForm';
import { WineFormGate } from '../components/cellar/WineFormGate';
import type { ScreenProps } from '../navigation/routes';

export function BottleFormScreen({ route: { params } }: ScreenProps<'BottleForm'>) {
  const title = params.bottleId ? 'Edit bottle' : 'Add to cellar';
  return (
    <WineFormGate
      title={title}
      purpose="keep a cellar"
      wineId={params.wineId}
      isWineOptional={params.bottleId !== undefined}
    >
      {(member, wine) => (
        <BottleForm title={title} userId={member.id} wine={wine} params={params} />
      )}
    </WineFormGate>
  );
}
