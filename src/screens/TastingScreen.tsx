import { DISLIKE_REASON_LABELS } from '@corklight/core/advice/dislikeReasons';
import { getRecordWine, isWineUnavailable } from '@corklight/core/cellar/wineLookup';
import upperFirst from 'lodash/upperFirst';
import { RecordHeading } from '../components/cellar/RecordHeading';
import { WineMenuRows } from '../components/cellar/WineMenuRows';
import { AppText } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { IconButton } from '../components/common/IconButton';
import { Card, Row } from '../components/common/Layout';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { MissingState } from '../components/common/MissingState';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Stars } from '../components/common/Stars';
import { LessonCard } from '../components/journal/LessonCard';
import { TasteBars } from '../components/taste/TasteBars';
import { useCellarContents } from '../hooks/useCellar';
import type { ScreenProps } from '../navigation/routes';
import { deleteRecord } from '../stores/cellar/edits';
import { confirmAction } from '../stores/dialog';
import { showErrorToast } from '../stores/toast';
import { formatCalendarDate } from '../utils/calendarDates';

export function TastingScreen({ navigation, route }: ScreenProps<'Tasting'>) {
  const { tastingId } = route.params;
  const contents = useCellarContents();
  const tasting = contents.tables.tastings.get(tastingId);
  if (!tasting || tasting.isDeleted) {
    return (
      <Screen title="Tasting">
        <MissingState hint="This tasting is no longer in your journal." />
      </Screen>
    );
  }
  const wine = getRecordWine(contents, tasting.wineId);
  const { dislikeReason, flavors } = tasting;
  const tags = dislikeReason ? [DISLIKE_REASON_LABELS[dislikeReason], ...flavors] : flavors;

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this tasting?',
      message: 'This can’t be undone. Any tokens it earned are taken back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord('tastings', tasting, wine).then(navigation.goBack, showErrorToast);
    }
  };

  return (
    <Screen
      title="Tasting"
      action={
        <IconButton
          label="Edit tasting"
          icon="pencil"
          size={20}
          onPress={() => navigation.navigate('TastingForm', { wineId: wine.id, tastingId })}
        />
      }
    >
      <RecordHeading userId={tasting.userId} wine={wine} record={tasting} />
      <Card>
        <Row isSpread isWrapping>
          <Stars value={tasting.rating} size={22} />
          <AppText variant="small">{formatCalendarDate(tasting.tastedOn)}</AppText>
        </Row>
        {tasting.notes !== '' && <AppText selectable>{tasting.notes}</AppText>}
        {tags.length > 0 && (
          <Row isWrapping>
            {tags.map(tag => (
              <Badge key={tag} label={upperFirst(tag)} />
            ))}
          </Row>
        )}
      </Card>
      <Section title="How it tasted to you">
        <TasteBars taste={tasting} />
      </Section>
      {!isWineUnavailable(wine) && <LessonCard tasting={tasting} wine={wine} />}
      <MenuGroup>
        <WineMenuRows table="tastings" recordId={tasting.id} wineId={wine.id} />
        <MenuRow
          icon="trash-outline"
          label="Delete tasting"
          isDestructive
          onPress={confirmDeletion}
        />
      </MenuGroup>
    </Screen>
  );
}
