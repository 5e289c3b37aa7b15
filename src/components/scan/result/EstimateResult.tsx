import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { appendVintage } from '@corklight/core/vintage';
import { formatWineTitle } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { updateRecentScan } from '../../../stores/scans/recentScans';
import type { ScanEstimate } from '../../../stores/scans/scanEstimate';
import { joinDetails } from '../../../utils/joinDetails';
import { Button } from '../../common/Button';
import { Carousel } from '../../common/Carousel';
import { Column } from '../../common/Layout';
import { Pill } from '../../common/Pill';
import { Screen } from '../../common/Screen';
import { Section } from '../../common/Section';
import { BottleCard } from '../BottleCard';
import { EstimateActions } from './EstimateActions';
import { PhotoBackdrop } from './PhotoBackdrop';
import { ResultHeadline, WineResultHeadline } from './ResultHeadline';
import type { ResultProps } from './resultProps';
import { TypeQuestion } from './TypeQuestion';
import { WineDescription, WineVerdict } from './WineAnswer';

const STATUSES = {
  saved: { icon: 'bookmark', text: 'One of your wines' },
  estimated: { icon: 'sparkles', text: 'Estimated from the label' },
  rough: { icon: 'help-circle', text: 'A rough guess' },
  read: { icon: 'sparkles', text: 'Read from the label' },
  unread: { icon: 'alert-circle', text: 'Hard to read' },
} as const;

interface EstimateResultProps extends ResultProps {
  reading: LabelReading;
  /** Null until the name and the type are known. */
  estimate: ScanEstimate | null;
  onBack?: () => void;
}

function EstimateHeadline({ photo, reading, estimate }: EstimateResultProps) {
  if (estimate) {
    const isOnlyType = getWineStyle(estimate.wine).parentId === null;
    const unsavedStatus = isOnlyType ? STATUSES.rough : STATUSES.estimated;
    const status = estimate.isSaved ? STATUSES.saved : unsavedStatus;
    return <WineResultHeadline photo={photo} status={status} wine={estimate.wine} />;
  }
  return reading.name === '' ? (
    <ResultHeadline
      photo={photo}
      status={STATUSES.unread}
      title="We couldn’t read a name"
      detail="Move closer and avoid glare, or type what the label says."
    />
  ) : (
    <ResultHeadline
      photo={photo}
      status={STATUSES.read}
      title={appendVintage(formatWineTitle(reading), reading)}
      detail={joinDetails(reading.region, reading.country)}
    />
  );
}

/** The answer for a bottle that the catalog does not hold by name. */
export function EstimateResult(props: EstimateResultProps) {
  const { scan, photo, reading, estimate } = props;
  const navigation = useNavigation();
  const similarWine = estimate?.similarWine;
  const isUnread = !estimate && reading.name === '';
  const asksType = !isUnread && reading.type === null && scan.editedFields === null;
  const footer = isUnread ? (
    <Button label="Scan again" icon="scan" onPress={navigation.goBack} />
  ) : (
    estimate && <EstimateActions {...props} estimate={estimate} />
  );
  return (
    <Screen
      title="Your bottle"
      background={<PhotoBackdrop photo={photo} />}
      onBack={isUnread ? undefined : props.onBack}
      footer={footer}
    >
      <Column gap="lg">
        <EstimateHeadline {...props} />
        {estimate && <WineVerdict wine={estimate.wine} />}
        {asksType && (
          <TypeQuestion
            types={uniq(compact([...reading.typeOptions, estimate?.wine.type]))}
            value={estimate?.wine.type ?? null}
            onChange={chosenType => updateRecentScan(scan.id, { chosenType })}
          />
        )}
        {similarWine && (
          <Section title="Is it this wine of yours?">
            <BottleCard wine={similarWine} onPress={() => props.acceptWine(similarWine)} />
          </Section>
        )}
        {props.barcodeChoice}
        <Carousel>
          <Pill
            label={isUnread ? 'Type it in' : 'Edit'}
            icon="create-outline"
            onPress={() => navigation.navigate('ScanEdit', { scanId: scan.id })}
          />
          {props.correctionPills}
        </Carousel>
        {estimate && (
          <WineDescription
            wine={estimate.wine}
            isTasteEstimated={estimate.fields.isTasteEstimated}
          />
        )}
      </Column>
    </Screen>
  );
}
