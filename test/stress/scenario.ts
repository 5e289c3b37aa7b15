import '../support/environment';
import { formatWineTitle } from '@corklight/core/wine';
import times from 'lodash/times';
import { savePerk } from '../../functions/src/moderation/savePerk';
import { createBarcode } from '../support/barcodes';
import { publishTestWines } from '../support/publishTestWines';
import { renderLabel } from '../support/renderLabel';
import { renderRestaurantList } from '../support/restaurantList';
import { AcknowledgedWrites } from './acknowledgedWrites';
import { RequestLog } from './requestLog';

// Few wines and few codes, so that members contend for the same documents.
const WINERY_NAMES = ['Heron Ridge', 'Quartz Hollow', 'Marlowe Downs', 'Tamarack Bend'];
const GRAPES = ['Malbec', 'Merlot', 'Syrah', 'Zinfandel'];
const CODE_COUNTS_BY_PERK_ID = { scarce: 5, plentiful: 300 };

export const PERK_COST = 10;

/** Publishes the wines and perks, and returns the state that all members of a run share. */
export async function createScenario() {
  const wines = await publishTestWines(
    WINERY_NAMES.flatMap(wineryName =>
      GRAPES.map(name => ({ wineryName, name, grapes: [name], barcodes: [`0${createBarcode()}`] })),
    ),
  );
  for (const [perkId, codeCount] of Object.entries(CODE_COUNTS_BY_PERK_ID)) {
    await savePerk({
      perkId,
      title: perkId,
      description: '',
      cost: PERK_COST,
      limitPerMember: 2,
      active: true,
      codes: times(codeCount, index => `${perkId}-${index}`),
    });
  }
  return {
    wines,
    perkIds: Object.keys(CODE_COUNTS_BY_PERK_ID),
    labelImage: (await renderLabel([formatWineTitle(wines[0])])).toString('base64'),
    listImage: (await renderRestaurantList()).toString('base64'),
    log: new RequestLog(),
    writes: new AcknowledgedWrites(),
    /** Each review has one moderator, so that its expected `hidden` value is unambiguous. */
    moderatedReviewIds: new Set<string>(),
    network: { isDroppingResponses: false },
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
