import { DISLIKE_REASON_LABELS } from '@corklight/core/advice/dislikeReasons';
import type { OwnRecord } from '@corklight/core/advice/ownRecord';
import { formatMoney } from '@corklight/core/cellar/currency';
import type { CellarBottle } from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import { formatVintage } from '@corklight/core/vintage';
import { useNavigation } from '@react-navigation/native';
import { formatCalendarDate, formatDay } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { OwnRating, type OwnRatingProps } from '../advice/OwnRecordSummary';
import { Card, Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

const MAX_TASTING_COUNT = 10;
const MAX_NOTE_LINES = 4;

function RatingCard({ onPress, ...rating }: OwnRatingProps & { onPress(): void }) {
  const label = joinDetails(`Rated ${rating.stars} of 5`, rating.caption, rating.note);
  return (
    <Touchable label={label} onPress={onPress}>
      <Card gap="sm">
        <OwnRating {...rating} maxNoteLines={MAX_NOTE_LINES} />
      </Card>
    </Touchable>
  );
}

function describePurchase({ price, currency, purchaseDate, location }: CellarBottle): string {
  return joinDetails(
    location,
    price !== null && `Paid ${formatMoney(price, currency)} each`,
    purchaseDate && `Bought ${formatCalendarDate(purchaseDate, 'MMM yyyy')}`,
  );
}

export function OwnRecordTab({ record: { tastings, review, bottles } }: { record: OwnRecord }) {
  const navigation = useNavigation();
  return (
    <Column gap="xl">
      {tastings.length > 0 && (
        <Section
          title={tastings.length === 1 ? 'Your tasting' : 'Your tastings'}
          subtitle={
            tastings.length > MAX_TASTING_COUNT
              ? `The latest ${MAX_TASTING_COUNT} of ${tastings.length}`
              : undefined
          }
        >
          {tastings.slice(0, MAX_TASTING_COUNT).map(tasting => (
            <RatingCard
              key={tasting.id}
              stars={tasting.rating}
              caption={joinDetails(
                formatCalendarDate(tasting.tastedOn, 'd MMM yyyy'),
                tasting.vintage !== null && `Vintage ${tasting.vintage}`,
                tasting.dislikeReason && DISLIKE_REASON_LABELS[tasting.dislikeReason],
              )}
              note={tasting.notes}
              onPress={() => navigation.navigate('Tasting', { tastingId: tasting.id })}
            />
          ))}
        </Section>
      )}
      {review && (
        <Section title="Your review">
          <RatingCard
            stars={review.stars}
            caption={formatDay(review.writtenAt)}
            note={review.text}
            onPress={() => navigation.navigate('ReviewForm', { wineId: review.wine.id })}
          />
        </Section>
      )}
      {bottles.length > 0 && (
        <Section title="In your cellar">
          <MenuGroup>
            {bottles.map(bottle => (
              <MenuRow
                key={bottle.id}
                label={joinDetails(formatCount(bottle.quantity, 'bottle'), formatVintage(bottle))}
                detail={describePurchase(bottle)}
                onPress={() => navigation.navigate('Bottle', { bottleId: bottle.id })}
              />
            ))}
          </MenuGroup>
        </Section>
      )}
    </Column>
  );
}
