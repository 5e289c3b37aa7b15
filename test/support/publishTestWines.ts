import { randomUUID } from 'node:crypto';
import { EMPTY_RATINGS } from '@corklight/core/ratings';
import type { Wine } from '@corklight/core/wine';
import isMatch from 'lodash/isMatch';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { writeWineRatings } from '../../functions/src/catalog/writeWineRatings';
import { firestore } from '../../functions/src/platform/database';
import { buildWine } from './catalog';

/** Publishes one wine for each of `overrides` to the emulator. Ids are random unless given. */
export async function publishTestWines(overrides: Partial<Wine>[] = [{}]): Promise<Wine[]> {
  const wines = overrides.map(fields => buildWine({ id: randomUUID(), ...fields }));
  await publishCatalog({ wines });
  for (const wine of wines.filter(candidate => !isMatch(candidate, EMPTY_RATINGS))) {
    await firestore.runTransaction(async transaction =>
      writeWineRatings(transaction, wine.id, wine),
    );
  }
  return wines;
}
