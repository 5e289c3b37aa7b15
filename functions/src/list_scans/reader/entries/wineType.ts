import { countBy, difference, dropWhile, maxBy, takeRightWhile, takeWhile, uniq } from 'lodash';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { identifyWine } from '@corklight/core/knowledge/identifyWine';
import { isWineColor } from '@corklight/core/knowledge/inferWineType';
import type { WineType } from '@corklight/core/wine';
import { getFraction } from '../statistics';
import type { ListItem } from './collectItems';

export interface EntryType {
  type: WineType | null;
  /** The type if the list states it, where `type` may be inferred from a grape or a region. */
  statedType: WineType | null;
}

/** What an entry's own words say about its type. */
interface TypeEvidence extends ListItem {
  likelyType: WineType | null;
  isNamed: boolean;
  hasGrapes: boolean;
  /** The types that its words usually stand for: one for "Merlot", three for "Rioja". */
  usualTypes: WineType[];
  /** Set if it names the type, or grapes of one color, or an appellation for one kind of wine. */
  certainType: WineType | null;
}

/** Short lists put a Prosecco or a Sauternes under "Whites", and a port under "Dessert wines". */
const INCLUDED_TYPES: Record<WineType, WineType[]> = {
  white: ['sparkling', 'rose', 'dessert', 'fortified'],
  rose: ['sparkling'],
  red: ['sparkling', 'dessert', 'fortified'],
  sparkling: ['fortified'],
  dessert: ['fortified', 'sparkling', 'rose'],
  fortified: ['dessert'],
};
/** Neighbors settle a type if there are this many, and this fraction of them agrees. */
const MIN_NEIGHBOR_COUNT = 2;
const MIN_NEIGHBOR_AGREEMENT = 0.8;
const MIN_LOST_SECTION_LENGTH = 3;

function readTypeEvidence(item: ListItem, text: string): TypeEvidence {
  const { styleType, statedGrapes, region, regionStyle } = identifyWine({ name: text });
  const { types, sweetnessTerms, styleTerms } = findWineTerms(text);
  const isNamed =
    types.some(({ type }) => type === styleType) ||
    [...sweetnessTerms, ...styleTerms].some(({ impliedType }) => impliedType === styleType);
  const otherTypes =
    statedGrapes.length > 0 && isWineColor(styleType)
      ? statedGrapes.map(({ color }) => color)
      : (region?.styles.map(({ type }) => type) ?? []);
  const usualTypes = styleType ? [...new Set([styleType, ...(isNamed ? [] : otherTypes)])] : [];
  const hasGrapes = [...statedGrapes, ...(regionStyle?.certainGrapes ?? [])].length > 0;
  const certainType = usualTypes.length === 1 && (isNamed || hasGrapes) ? styleType : null;
  return { ...item, likelyType: styleType, isNamed, hasGrapes, usualTypes, certainType };
}

function agreesWithHeading({ context: { types }, certainType }: TypeEvidence): boolean {
  return types.flatMap(type => [type, ...INCLUDED_TYPES[type]]).some(type => type === certainType);
}

/** Red and white exclude each other, whereas any grape can be rosé, sparkling or sweet. */
function contradictsHeading({
  context: { types },
  certainType: type,
  isNamed,
}: TypeEvidence): boolean {
  return (
    (type === 'red' || type === 'white') &&
    !types.includes(type) &&
    types.every(other => (isNamed ? isWineColor(other) : other === 'red' || other === 'white'))
  );
}

/** True if the likely type changes where `run` starts, as it does after a heading that went unread. */
function followsLostHeading(run: TypeEvidence[], earlierEntries: TypeEvidence[]): boolean {
  const [{ context, startsBlock }] = run;
  const isHeadingType = (type: WineType) => context.types.includes(type);
  // Sparkling and sweet wines are listed under any color, so they are no evidence.
  const [earlierTypes, laterTypes] = [earlierEntries, run].map(entries =>
    entries
      .flatMap(({ likelyType }) => likelyType ?? [])
      .filter(type => isHeadingType(type) || isWineColor(type)),
  );
  return (
    startsBlock &&
    run.length >= MIN_LOST_SECTION_LENGTH &&
    getFraction(earlierTypes, isHeadingType) >= 0.5 &&
    getFraction(laterTypes, type => !isHeadingType(type)) >= MIN_NEIGHBOR_AGREEMENT &&
    run.some(entry => entry.certainType !== null && !agreesWithHeading(entry))
  );
}

/** A color word that no grape, gap or other entry confirms is part of a name: "White Oak Reserve". */
function countContradictions(run: TypeEvidence[], scope: TypeEvidence[]): number {
  const contradictions = run.filter(contradictsHeading);
  const isConfirmed = contradictions.some(
    (entry, index) => index > 0 || entry.hasGrapes || (entry.startsBlock && entry !== scope[0]),
  );
  return isConfirmed ? contradictions.length : 0;
}

/** True if `run`, a series of entries under one heading, is about other wines than the heading. */
function departsFromHeading(run: TypeEvidence[], scope: TypeEvidence[]): boolean {
  const [first] = run;
  const earlierEntries = scope.slice(0, scope.indexOf(first));
  if (followsLostHeading(run, earlierEntries)) {
    return true;
  }
  if (run.some(agreesWithHeading) || !(first.startsBlock || contradictsHeading(first))) {
    return false;
  }
  const isUnusual =
    run.length > 1 &&
    first.context.nameHeading === null &&
    getFraction(earlierEntries, agreesWithHeading) > 0.5 &&
    getFraction(run, ({ certainType }) => certainType !== null) > 0.5;
  return isUnusual || countContradictions(run, scope) >= run.length / 3;
}

/** Finds the entries that follow a heading but are not under it, as in a box without a title. */
function findStrayEntries(scope: TypeEvidence[]): TypeEvidence[] {
  return scope.flatMap((_, index) => {
    const rest = scope.slice(index);
    const block = takeWhile(rest, entry => entry === rest[0] || !entry.startsBlock);
    const runs = rest[0].startsBlock && block.some(contradictsHeading) ? [rest, block] : [rest];
    return runs.find(run => departsFromHeading(run, scope)) ?? [];
  });
}

/**
 * Rosés and sparkling wines come from red grapes too, so no red contradicts their heading. On a page
 * with no heading for reds, finds their final blocks in which nothing suggests the heading's type.
 */
function findUnheadedReds(entries: TypeEvidence[]): TypeEvidence[] {
  if (entries.some(({ context }) => context.types.includes('red'))) {
    return [];
  }
  const scope = entries.filter(({ context }) =>
    context.types.some(type => type === 'rose' || type === 'sparkling'),
  );
  const tail = takeRightWhile(scope.slice(1), ({ likelyType, context }) =>
    context.types.every(type => type !== likelyType),
  );
  const run = dropWhile(tail, ({ startsBlock, context }) => !startsBlock || context.origin !== '');
  const redCount = run.filter(({ certainType }) => certainType === 'red').length;
  return run.length >= MIN_LOST_SECTION_LENGTH && redCount >= run.length / 2 ? run : [];
}

function chooseHeadingType(entry: TypeEvidence): WineType {
  const {
    usualTypes,
    context: { types },
  } = entry;
  // Under "White and rosé", a red grape is a rosé.
  const fallbackType = usualTypes[0] === 'red' && types.includes('rose') ? 'rose' : types[0];
  const isUnderHeading = (type: WineType) =>
    types.includes(type) ||
    (types.includes('dessert') && type === 'fortified' && type === usualTypes[0]);
  return usualTypes.find(type => agreesWithHeading(entry) || isUnderHeading(type)) ?? fallbackType;
}

/** Returns the type that nearly all of the `neighbors` with a certain type have. */
function findCommonType(neighbors: TypeEvidence[]): WineType | undefined {
  const types = neighbors.flatMap(({ certainType }) => certainType ?? []);
  const counts = countBy(types);
  const type = maxBy(types, candidate => counts[candidate]);
  const minCount = Math.max(
    MIN_NEIGHBOR_COUNT,
    MIN_NEIGHBOR_AGREEMENT * types.length,
    neighbors.length / 2,
  );
  return type && counts[type] >= minCount ? type : undefined;
}

/** Gives each item a type from its heading, from its own words in `texts`, or from its neighbors. */
export function readEntryTypes(items: ListItem[], texts: string[]): EntryType[] {
  const entries = items.map((item, index) => readTypeEvidence(item, texts[index]));
  const headedEntries = entries.filter(({ context }) => context.types.length > 0);
  const strayEntries = uniq(headedEntries.map(({ context }) => context.typeHeading)).flatMap(
    heading =>
      findStrayEntries(headedEntries.filter(({ context }) => context.typeHeading === heading)),
  );
  const looseEntries = difference(
    entries,
    difference(headedEntries, strayEntries, findUnheadedReds(headedEntries)),
  );

  return entries.map(entry => {
    if (!looseEntries.includes(entry)) {
      const type = chooseHeadingType(entry);
      return { type, statedType: type };
    }
    const { likelyType, usualTypes, isNamed } = entry;
    const commonType =
      findCommonType(looseEntries.filter(({ context }) => context === entry.context)) ??
      findCommonType(looseEntries);
    const isPlausible = commonType && (usualTypes.length === 0 || usualTypes.includes(commonType));
    return { type: isPlausible ? commonType : likelyType, statedType: isNamed ? likelyType : null };
  });
}
