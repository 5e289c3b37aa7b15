import { createCellarItem } from '@corklight/core/cellar/cellarItems';
import { BottleDetails } from '../components/cellar/BottleDetails';
import { RemovedRecord } from '../components/cellar/RemovedRecord';
import { useCellarContents } from '../hooks/useCellar';
import type { ScreenProps } from '../navigation/routes';

export function BottleScreen({ route }: ScreenProps<'Bottle'>) {
  const contents = useCellarContents();
  const bottle = contents.tables.cellarBottles.get(route.params.bottleId);
  if (!bottle || bottle.isDeleted) {
    return <RemovedRecord title="Bottle" hint="This bottle is no longer in your cellar." />;
  }
  return <BottleDetails item={createCellarItem(contents, bottle)} />;
}
