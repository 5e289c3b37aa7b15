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
  acceptWine,
}: ResultProps & { estimate: ScanEstimate }) {
  const requireMember = useRequireMember();

  async function acceptForComparison(): Promise<void> {
    const member = getMember();
    if (member) {
      confirmWine(await savePrivateWine(member.id, estimate.fields));
    }
  }

  return (
    <ResultActions
      scanId={scan.id}
      isForMatch={isForMatch}
      label={estimate.isSaved ? 'Open wine' : 'Save wine'}
      onAccept={() =>
        requireMember('save this wine', member =>
          savePrivateWine(member.id, estimate.fields).then(acceptWine, showErrorToast),
        )
      }
      onBeforeCompare={acceptForComparison}
    />
  );
}
