import uniq from 'lodash/uniq';
import { tokenizeName } from '../names/tokenizeName';
import type { PrivateWine, PrivateWineFields } from '../privateWine';
import { pickTaste } from '../taste';
import { listLiveRecords, type Tables } from './tables';

function getNameKey({ wineryName, name }: PrivateWineFields): string {
  return (
    uniq(tokenizeName(`${wineryName} ${name}`))
      .sort()
      .join(' ') || name
  );
}

/** A vintage is not part of a wine's identity: bottles and tastings carry their own. */
export function findSamePrivateWine(
  privateWines: Tables['privateWines'],
  fields: PrivateWineFields,
): PrivateWine | undefined {
  const nameKey = getNameKey(fields);
  return listLiveRecords(privateWines).find(
    wine => wine.type === fields.type && getNameKey(wine) === nameKey,
  );
}

/** Completes `savedFields` with the facts that they lack, and takes a taste that the member set. */
export function mergePrivateWineFields(
  savedFields: PrivateWineFields,
  fields: PrivateWineFields,
): PrivateWineFields {
  return {
    ...savedFields,
    country: savedFields.country || fields.country,
    region: savedFields.region || fields.region,
    grapes: savedFields.grapes.length > 0 ? savedFields.grapes : fields.grapes,
    abv: savedFields.abv ?? fields.abv,
    ...(!fields.isTasteEstimated && { ...pickTaste(fields), isTasteEstimated: false }),
  };
}
