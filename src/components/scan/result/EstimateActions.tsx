import { useRequireMember } from '../../../hooks/useRequireMember';
import { getMember } from '../../../stores/account';
import { savePrivateWine } from '../../../stores/cellar/privateWines';
import type { ScanEstimate } from '../../../stores/scans/scanEstimate';
import { showErrorToast } from '../../../stores/toast';
import { ResultActions } from './ResultActions';
import type { ResultProps } from './resultProps';

/** Accepting a reading saves it as a private wine. A guest can compare it without saving. */
export function EstimateActions({
  scan,
  isForMatch,
  estimate,
  confirmWine,
  openWine,
}: ResultProps & { estimate: ScanEstimate }) {
  const requireMember = useRequireMember();

  async function acceptReading(userId: string): Promise<string> {
    const wine = await savePrivateWine(userId, estimate.fields);
    confirmWine(wine);
    return wine.id;
  }

  async function acceptForComparison(): Promise<void> {
    const member = getMember();
    if (member) {
      await acceptReading(member.id);
    }
  }

  return (
    <ResultActions
      scanId={scan.id}
      isForMatch={isForMatch}
      label={estimate.isSaved ? 'Open wine' : 'Save wine'}
      onAccept={() =>
        requireMember('save this wine', member =>
          acceptReading(member.id).then(openWine, showErrorToast),
        )
      }
      onBeforeCompare={acceptForComparison}
    />
  );
}
