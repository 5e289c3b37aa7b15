import { createCellarItem } from '@corklight/core/cellar/cellarItems';
import { BottleDetails } from '../components/cellar/BottleDetails';
import { MissingState } from '../components/common/MissingState';
import { Screen } from '../components/common/Screen';
import { useCellarContents } from '../hooks/useCellar';
import type { ScreenProps } from '../navigation/routes';

export function BottleScreen({ route }: ScreenProps<'Bottle'>) {
  const contents = useCellarContents();
  const bottle = contents.tables.cellarBottles.get(route.params.bottleId);
  if (!bottle || bottle.isDeleted) {
    return (
      <Screen title="Bottle">
        <MissingState hint="This bottle is no longer in your cellar." />
      </Screen>
    );
  }
  return <BottleDetails item={createCellarItem(contents, bottle)} />;
}
