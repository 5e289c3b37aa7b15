import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import intersectionBy from 'lodash/intersectionBy';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { tokenizeName } from '../names/tokenizeName';
import type { PrivateWine, PrivateWineFields } from '../privateWine';
import { pickTaste } from '../taste';
import { normalizeText } from '../text';
import { listLiveRecords, type Tables } from './tables';

function getNameKey({ wineryName, name }: PrivateWineFields): string {
  return (
    uniq(tokenizeName(`${wineryName} ${name}`))
      .sort()
      .join(' ') || name
  );
}

function getIdentityKey(fields: PrivateWineFields): string {
  return `${fields.type} ${getNameKey(fields)}`;
}

const indexByIdentity = memoize(
  (privateWines: Tables['privateWines']) =>
    new Map(Object.entries(groupBy(listLiveRecords(privateWines), getIdentityKey))),
);
indexByIdentity.cache = new WeakMap();

/** A fact that either wine lacks is no conflict. */
function hasConflictingFacts(first: PrivateWineFields, second: PrivateWineFields): boolean {
  return (['country', 'region', 'grapes'] as const).some(field => {
    const [firstValues, secondValues] = [first, second].map(wine => compact([wine[field]].flat()));
    return (
      firstValues.length > 0 &&
      secondValues.length > 0 &&
      intersectionBy(firstValues, secondValues, normalizeText).length === 0
    );
  });
}

/** A vintage is not part of a wine's identity: bottles and tastings carry their own. */
export function findSamePrivateWine(
  privateWines: Tables['privateWines'],
  fields: PrivateWineFields,
): PrivateWine | undefined {
  const candidates = indexByIdentity(privateWines).get(getIdentityKey(fields)) ?? [];
  // A label and a list can give one producer's wine different regions, such as Napa and California.
  return (
    candidates.find(wine => !hasConflictingFacts(wine, fields)) ??
    candidates.find(wine => wine.wineryName !== '' || fields.wineryName !== '')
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
