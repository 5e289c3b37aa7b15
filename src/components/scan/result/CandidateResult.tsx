import { formatCount } from '@corklight/core/text';
import { formatWineTitle, type WineSummary } from '@corklight/core/wine';
import { useState } from 'react';
import { applyScanVintage } from '../../../hooks/useScannedBottles';
import { useWineById } from '../../../hooks/useWines';
import { ActionBar, type BarAction } from '../../common/ActionBar';
import { Carousel } from '../../common/Carousel';
import { IconNote } from '../../common/IconNote';
import { Column } from '../../common/Layout';
import { Pill } from '../../common/Pill';
import { Screen } from '../../common/Screen';
import { Section } from '../../common/Section';
import { Touchable } from '../../common/Touchable';
import { getWineAccessibleLabel } from '../../wine/WineRow';
import { BottleCard } from '../BottleCard';
import { PhotoBackdrop } from './PhotoBackdrop';
import { ResultActions } from './ResultActions';
import { ResultHeadline, WineResultHeadline } from './ResultHeadline';
import type { ResultProps } from './resultProps';
import { WineDescription, WineVerdict } from './WineAnswer';

const ACCEPT_LABEL = 'That’s it';
const STATUSES = {
  sure: { icon: 'checkmark-circle', text: 'In our catalog' },
  guess: { icon: 'help-circle', text: 'Our best guess' },
  similarNames: { icon: 'help-circle', text: 'Similar names' },
  sharedBarcode: { icon: 'barcode-outline', text: 'Same barcode' },
} as const;

function getTitle({ reading, isConfident }: ResultProps['scan'], hasLeadingWine: boolean): string {
  if (hasLeadingWine) {
    return isConfident ? 'Found it' : 'Is it this one?';
  }
  return reading ? 'Is it one of these?' : 'Which one is it?';
}

/** Loading the whole wine also lets Wine detail open at once. */
function CatalogDescription({ wine }: { wine: WineSummary }) {
  const isTasteEstimated = useWineById(wine.id).data?.isTasteEstimated;
  return <WineDescription wine={wine} isTasteEstimated={isTasteEstimated} />;
}

/** The catalog wines that the bottle could be. They are told apart by name, never by a drawing. */
export function CandidateResult(props: ResultProps & { onReject(): void }) {
  const { scan, photo, confirmWine, acceptWine } = props;
  const candidates = scan.candidates.map(wine => applyScanVintage(wine, scan));
  const [isLeadRejected, setIsLeadRejected] = useState(false);
  const hasLead = (scan.isConfident || candidates.length === 1) && !isLeadRejected;
  const leadingWine = hasLead ? candidates[0] : null;

  const readingNote = scan.reading?.name ? (
    <IconNote icon="text-outline" text={`We read “${formatWineTitle(scan.reading)}”.`} />
  ) : null;
  const otherWines = hasLead || isLeadRejected ? candidates.slice(1) : candidates;
  const otherCards = otherWines.map(wine => (
    <BottleCard key={wine.id} wine={wine} onPress={() => acceptWine(wine)} />
  ));
  const isGuess = hasLead && !scan.isConfident;
  const rejectAction: BarAction = {
    label: hasLead ? 'Not this one' : 'None of these',
    icon: 'close',
    onPress: hasLead && candidates.length > 1 ? () => setIsLeadRejected(true) : props.onReject,
  };

  // "Scan another" confirms the wine, so a guess offers only an explicit yes or no.
  function renderFooter(wine: WineSummary) {
    const onAccept = () => acceptWine(wine);
    return isGuess ? (
      <ActionBar
        actions={[
          rejectAction,
          { label: ACCEPT_LABEL, icon: 'checkmark', isPrimary: true, onPress: onAccept },
        ]}
      />
    ) : (
      <ResultActions
        scanId={scan.id}
        isForMatch={props.isForMatch}
        label={ACCEPT_LABEL}
        onAccept={onAccept}
        onBeforeCompare={() => confirmWine(wine)}
      />
    );
  }

  return (
    <Screen
      title={getTitle(scan, hasLead)}
      background={<PhotoBackdrop photo={photo} />}
      onBack={isLeadRejected ? () => setIsLeadRejected(false) : undefined}
      footer={leadingWine && renderFooter(leadingWine)}
    >
      <Column gap="lg">
        {leadingWine ? (
          <>
            <Touchable
              label={getWineAccessibleLabel(leadingWine, null)}
              onPress={() => acceptWine(leadingWine)}
            >
              <WineResultHeadline
                photo={photo}
                status={scan.isConfident ? STATUSES.sure : STATUSES.guess}
                wine={leadingWine}
              />
            </Touchable>
            {!scan.isConfident && readingNote}
            <WineVerdict wine={leadingWine} />
          </>
        ) : (
          <>
            <ResultHeadline
              photo={photo}
              status={scan.reading ? STATUSES.similarNames : STATUSES.sharedBarcode}
              title={formatCount(otherWines.length, 'possible wine')}
              detail="Tap the one whose name is on your bottle."
            />
            {readingNote}
            <Column gap="sm">{otherCards}</Column>
          </>
        )}
        {props.barcodeChoice}
        <Carousel>
          {!isGuess && <Pill {...rejectAction} />}
          {props.correctionPills}
        </Carousel>
        {leadingWine && <CatalogDescription wine={leadingWine} />}
      </Column>
      {leadingWine && otherCards.length > 0 && (
        <Section title="Or is it one of these?">{otherCards}</Section>
      )}
    </Screen>
  );
}
