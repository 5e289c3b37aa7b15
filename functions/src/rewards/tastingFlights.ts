import type { User } from '@corklight/core/account';
import { listBuyableWines } from '@corklight/core/advice/candidates';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { tastingFlightSchema, type TastingFlight } from '@corklight/core/premiumFeatures';
import { timestampSchema } from '@corklight/core/primitives';
import { TASTE_AXES, type TasteAxis } from '@corklight/core/taste';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';
import { readMemberModel } from '../advice/readMemberModel';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { readRatedWineIds } from '../catalog/ratedWines';
import { firestore } from '../platform/database';
import { deriveId } from '../platform/deriveId';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { buildTastingFlight } from './buildTastingFlight';
import { FLIGHT_GUIDANCE } from './flightGuidance';
import { assertUnlocked, requirePalate } from './premiumFeatures';

const flightCollection = firestore.collection(COLLECTIONS.tastingFlights);

/** A server-only document, one per member and axis. Progress is derived from their ratings. */
const savedFlightSchema = z.object({
  axis: z.enum(TASTE_AXES),
  direction: tastingFlightSchema.shape.direction,
  wineIds: z.array(z.string()),
  createdAt: timestampSchema,
});
type Flight = Omit<z.infer<typeof savedFlightSchema>, 'createdAt'>;

interface FlightContext {
  userId: string;
  axis: TasteAxis;
  catalog: CatalogIndex;
  ratedWineIds: Set<string>;
  savedFlights: Flight[];
}

async function readSavedFlights(userId: string, transaction?: Transaction) {
  const query = flightCollection.where('userId', '==', userId);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map(doc => savedFlightSchema.parse(doc.data()));
}

async function readContext(userId: string, axis: TasteAxis): Promise<FlightContext> {
  const [catalog, ratedWineIds, savedFlights] = await Promise.all([
    getCatalogIndex(),
    readRatedWineIds(userId),
    readSavedFlights(userId),
  ]);
  return { userId, axis, catalog, ratedWineIds, savedFlights };
}

function assertCanStartFlight(user: User, savedFlights: Flight[]): void {
  if (savedFlights.length > 0) {
    assertUnlocked(user, 'tasting_flights');
  }
}

/** Selects among the unrated wines that no saved flight holds, so that a flight starts at zero. */
async function selectFlight(context: FlightContext): Promise<Flight> {
  const { userId, axis, catalog, ratedWineIds, savedFlights } = context;
  const [palate, model] = await Promise.all([
    requirePalate(userId),
    readMemberModel(userId, catalog),
  ]);
  const excludedIds = new Set([...ratedWineIds, ...savedFlights.flatMap(flight => flight.wineIds)]);
  const candidates = listBuyableWines(catalog.entries).filter(({ id }) => !excludedIds.has(id));
  const { direction, wines } = buildTastingFlight(candidates, model, palate, axis);
  return { axis, direction, wineIds: wines.map(wine => wine.id) };
}

function writeFlight(transaction: Transaction, userId: string, flight: Flight): void {
  const reference = flightCollection.doc(deriveId(userId, flight.axis));
  transaction.set(reference, { ...flight, userId, createdAt: Timestamp.now() });
}

/** Returns the flight that a concurrent call saved first, if there is one. */
async function startFlight(context: FlightContext): Promise<Flight> {
  const flight = await selectFlight(context);
  if (flight.wineIds.length === 0) {
    return flight;
  }
  return runMemberTransaction(context.userId, async (transaction, user) => {
    const savedFlights = await readSavedFlights(user.id, transaction);
    const savedFlight = savedFlights.find(({ axis }) => axis === flight.axis);
    if (savedFlight) {
      return savedFlight;
    }
    assertCanStartFlight(user, savedFlights);
    writeFlight(transaction, user.id, flight);
    return flight;
  });
}

function describeFlight(
  { axis, direction, wineIds }: Flight,
  { catalog, ratedWineIds }: FlightContext,
): TastingFlight {
  const steps = wineIds.flatMap((wineId, index) => {
    // The id of a merged wine resolves to its replacement.
    const wine = catalog.getWine(wineId);
    const guidance = FLIGHT_GUIDANCE[axis][direction][index];
    return wine
      ? [{ wine, guidance, isTasted: ratedWineIds.has(wineId) || ratedWineIds.has(wine.id) }]
      : [];
  });
  return { direction, steps };
}

export async function getTastingFlight(user: User, axis: TasteAxis): Promise<TastingFlight> {
  const context = await readContext(user.id, axis);
  const savedFlight = context.savedFlights.find(flight => flight.axis === axis);
  if (savedFlight) {
    return describeFlight(savedFlight, context);
  }
  assertCanStartFlight(user, context.savedFlights);
  return describeFlight(await startFlight(context), context);
}

export async function replaceTastingFlight(user: User, axis: TasteAxis): Promise<TastingFlight> {
  assertUnlocked(user, 'tasting_flights');
  const context = await readContext(user.id, axis);
  const flight = await selectFlight(context);
  if (flight.wineIds.length === 0) {
    throw new AppError('not-found', 'There are no other wines for this flight within your budget.');
  }
  await runMemberTransaction(user.id, async transaction =>
    writeFlight(transaction, user.id, flight),
  );
  return describeFlight(flight, context);
}

/** Returns the axes of the saved flights: those in progress first, then the newest. */
export async function listFlightAxes(userId: string): Promise<TasteAxis[]> {
  const [flights, ratedWineIds] = await Promise.all([
    readSavedFlights(userId),
    readRatedWineIds(userId),
  ]);
  const isRated = (wineId: string) => ratedWineIds.has(wineId);
  const isInProgress = ({ wineIds }: Flight) => wineIds.some(isRated) && !wineIds.every(isRated);
  return orderBy(flights, [isInProgress, 'createdAt'], ['desc', 'desc']).map(({ axis }) => axis);
}
