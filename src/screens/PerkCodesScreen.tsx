import { MAX_CODES_PER_REQUEST } from '@corklight/core/partnerCodes';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ChoiceRow } from '../components/common/ChoiceRow';
import { EmptyState } from '../components/common/EmptyState';
import { Row } from '../components/common/Layout';
import { OptionSheet } from '../components/common/OptionSheet';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { SkeletonRows } from '../components/common/Skeleton';
import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { useAllPerks, useMoveCodes, usePartnerCodes, useRemoveCodes } from '../hooks/useModeration';
import type { ScreenProps } from '../navigation/routes';
import { confirmAction } from '../stores/dialog';

interface CodeListProps {
  userId: string;
  perkId: string;
}

interface CodeActionsProps extends CodeListProps {
  codes: string[];
  onDone(): void;
}

function CodeActions({ userId, perkId, codes, onDone }: CodeActionsProps) {
  const [isMoving, setIsMoving] = useState(false);
  const removal = useRemoveCodes({ perkId, codes });
  const move = useMoveCodes({ perkId, codes });
  const targetOptions = (useAllPerks(userId).data ?? [])
    .filter(perk => perk.kind === 'partner_code' && perk.id !== perkId)
    .map(perk => ({ value: perk.id, label: perk.title }));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${formatCount(codes.length, 'code')}?`,
      message: 'Members won’t be given removed codes. You can paste them in again later.',
      confirmLabel: 'Remove from stock',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(undefined, { onSuccess: onDone });
    }
  }

  return (
    <Row>
      {targetOptions.length > 0 && (
        <Button
          label="Move"
          variant="secondary"
          isFlexible
          isLoading={move.isPending}
          onPress={() => setIsMoving(true)}
        />
      )}
      <Button
        label="Remove"
        variant="danger"
        isFlexible
        isLoading={removal.isPending}
        onPress={confirmRemoval}
      />
      {isMoving && (
        <OptionSheet<string>
          title={`Move ${formatCount(codes.length, 'code')} to`}
          options={targetOptions}
          value={perkId}
          onSelect={targetPerkId => move.mutate(targetPerkId, { onSuccess: onDone })}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Row>
  );
}

function CodeList({ userId, perkId }: CodeListProps) {
  const navigation = useNavigation();
  const query = usePartnerCodes(userId, perkId);
  const [selectedCodes, setSelectedCodes] = useState<string[]>([]);
  const loadedCodes = query.data?.slice(0, MAX_CODES_PER_REQUEST).map(({ code }) => code) ?? [];
  const hasSelection = selectedCodes.length > 0;
  return (
    <Screen
      kind="form"
      title="Unused codes"
      isScrollable={false}
      footer={
        hasSelection && (
          <CodeActions
            userId={userId}
            perkId={perkId}
            codes={selectedCodes}
            onDone={() => setSelectedCodes([])}
          />
        )
      }
    >
      <QueryList
        query={query}
        skeleton={<SkeletonRows hasPictures={false} />}
        header={
          loadedCodes.length > 0 ? (
            <Row isSpread>
              <AppText variant="small">{selectedCodes.length} selected</AppText>
              <Button
                label={hasSelection ? 'Clear' : `Select ${loadedCodes.length}`}
                variant="plain"
                onPress={() => setSelectedCodes(hasSelection ? [] : loadedCodes)}
              />
            </Row>
          ) : null
        }
        hasDividers
        renderItem={({ code }) => (
          <ChoiceRow
            label={code}
            role="checkbox"
            isChecked={selectedCodes.includes(code)}
            onPress={() => setSelectedCodes(xor(selectedCodes, [code]))}
          />
        )}
        emptyState={
          <EmptyState
            icon="ticket"
            title="No unused codes"
            hint="Members can’t redeem this perk until it has codes."
            actions={[{ label: 'Add codes', onPress: navigation.goBack }]}
          />
        }
      />
    </Screen>
  );
}

export function PerkCodesScreen({ route }: ScreenProps<'PerkCodes'>) {
  return (
    <ModeratorGate>
      {moderator => <CodeList userId={moderator.id} perkId={route.params.perkId} />}
    </ModeratorGate>
  );
}
