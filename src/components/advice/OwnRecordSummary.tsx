import { formatCount } from '@corklight/core/text';
import { useOwnRecord } from '../../hooks/useMemberHistory';
import { formatCalendarDate, formatDay } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Stars } from '../common/Stars';

export interface OwnRatingProps {
  stars: number;
  caption: string;
  note: string;
  maxNoteLines?: number;
}

export function OwnRating({ stars, caption, note, maxNoteLines }: OwnRatingProps) {
  return (
    <>
      <Row isWrapping>
        <Stars value={stars} />
        <AppText variant="small">{caption}</AppText>
      </Row>
      {note !== '' && (
        <AppText variant="small" color="heading" numberOfLines={maxNoteLines}>
          “{note}”
        </AppText>
      )}
    </>
  );
}

/** The member's latest stars, date and note for a wine, and the bottles held. Nothing if there are none. */
export function OwnRecordSummary({ wineId }: { wineId: string | null | undefined }) {
  const record = useOwnRecord(wineId);
  if (!record) {
    return null;
  }
  const { review, bottleCount } = record;
  const tasting = record.tastings.at(0);
  return (
    <Column gap="xs" role="group" aria-label="Your record">
      {tasting && (
        <OwnRating
          stars={tasting.rating}
          caption={`You tasted it on ${formatCalendarDate(tasting.tastedOn, 'd MMM yyyy')}`}
          note={tasting.notes}
          maxNoteLines={2}
        />
      )}
      {!tasting && review && (
        <OwnRating
          stars={review.stars}
          caption={`You reviewed it on ${formatDay(review.writtenAt)}`}
          note={review.text}
          maxNoteLines={2}
        />
      )}
      {bottleCount > 0 && (
        <Row>
          <Icon name="file-tray-stacked-outline" size={16} color="secondary" />
          <AppText variant="small">{formatCount(bottleCount, 'bottle')} in your cellar</AppText>
        </Row>
      )}
    </Column>
  );
}
