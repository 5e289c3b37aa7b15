import { listWineRecords } from '@corklight/core/cellar/wineLookup';
import type { PrivateWine } from '@corklight/core/privateWine';
import { formatCount } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import { useCellarContents } from '../../hooks/useCellar';
import { deletePrivateWine } from '../../stores/cellar/privateWines';
import { confirmAction } from '../../stores/dialog';
import { showErrorToast } from '../../stores/toast';
import { MenuGroup, MenuRow } from '../common/MenuRow';

function describeDeletion(bottleCount: number, tastingCount: number): string {
  const records = compact([
    bottleCount > 0 && `${formatCount(bottleCount, 'bottle')} from your cellar`,
    tastingCount > 0 && `${formatCount(tastingCount, 'tasting')} from your journal`,
  ]);
  return compact([
    records.length > 0 && `This also deletes ${records.join(' and ')}.`,
    tastingCount > 0 && 'Tokens earned by tasting it are taken back.',
    'This can’t be undone.',
  ]).join(' ');
}

export function DeleteWineRow({ wine, onDeleted }: { wine: PrivateWine; onDeleted(): void }) {
  const { tables } = useCellarContents();

  async function confirmDeletion(): Promise<void> {
    const records = listWineRecords(tables, wine.id);
    const isConfirmed = await confirmAction({
      title: `Delete “${formatWineTitle(wine)}”?`,
      message: describeDeletion(sumBy(records.bottles, 'quantity'), records.tastings.length),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePrivateWine(wine, records).then(onDeleted, showErrorToast);
    }
  }

  return (
    <MenuGroup>
      <MenuRow
        icon="trash-outline"
        label="Delete this wine"
        isDestructive
        onPress={confirmDeletion}
      />
    </MenuGroup>
  );
}
