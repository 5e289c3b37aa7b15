import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import {
  estimateReadingFields,
  findReadingWine,
  findSimilarlyNamedWine,
} from '@corklight/core/bottle_scans/readingWine';
import { findSamePrivateWine } from '@corklight/core/cellar/privateWineIdentity';
import { listLiveRecords, type Tables } from '@corklight/core/cellar/tables';
import {
  privateWineFieldsSchema,
  summarizePrivateWine,
  type PrivateWineFields,
} from '@corklight/core/privateWine';
import { formatWineTitle, PRIVATE_WINE_ID_PREFIX, type WineSummary } from '@corklight/core/wine';
import type { RecentScan } from '../formats/recentScans';

/** The private wine that a label's reading stands for. */
export interface ScanEstimate {
  fields: PrivateWineFields;
  /** It has the id of the member's wine if `isSaved`, so that their own record applies. */
  wine: WineSummary;
  isSaved: boolean;
  /** A saved wine that an unsaved reading may be a misreading of. */
  similarWine: WineSummary | null;
}

interface EstimateContext {
  recentScans: RecentScan[];
  privateWines: Tables['privateWines'];
}

function isSameReading(first: LabelReading, second: LabelReading): boolean {
  return (
    first.wineryName !== '' &&
    first.type === second.type &&
    formatWineTitle(first) === formatWineTitle(second)
  );
}

function resolveFields(
  { reading, chosenType }: RecentScan,
  { recentScans, privateWines }: EstimateContext,
): PrivateWineFields | null {
  if (!reading?.name) {
    return null;
  }
  const type = chosenType ?? reading.type;
  const wines = listLiveRecords(privateWines);
  // The member can have corrected an earlier scan beyond any likeness to what was read.
  const confirmedIds = recentScans
    .filter(scan => scan.reading && isSameReading(reading, scan.reading))
    .map(scan => scan.wineId);
  const savedWine =
    wines.find(wine => confirmedIds.includes(wine.id) && wine.type === (chosenType ?? wine.type)) ??
    findReadingWine(wines, reading, type);
  if (savedWine) {
    const { vintage, isNonVintage } = reading;
    return privateWineFieldsSchema.parse({ ...savedWine, vintage, isNonVintage });
  }
  return type && estimateReadingFields(reading, type);
}

/** Null until the scan has both a name and a type. */
export function estimateScan(scan: RecentScan, context: EstimateContext): ScanEstimate | null {
  const fields = scan.editedFields ?? resolveFields(scan, context);
  if (!fields) {
    return null;
  }
  const savedId = findSamePrivateWine(context.privateWines, fields)?.id;
  const wine = summarizePrivateWine({ ...fields, id: savedId ?? PRIVATE_WINE_ID_PREFIX + scan.id });
  const similarRecord = savedId
    ? undefined
    : findSimilarlyNamedWine(listLiveRecords(context.privateWines), fields);
  const similarWine = similarRecord ? summarizePrivateWine(similarRecord) : null;
  return { fields, wine, isSaved: savedId !== undefined, similarWine };
}
