import { useState } from 'react';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen, Toolbar } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { HiddenReviewList, ReportList } from '../components/moderation/ModerationLists';
import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { ModeratorRoleSheet } from '../components/moderation/ModeratorRoleSheet';
import { PerkList } from '../components/moderation/PerkList';
import type { ScreenProps } from '../navigation/routes';

const TABS = [
  { value: 'reports', label: 'Reports' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'perks', label: 'Perks' },
] as const;

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('reports');
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  return (
    <ModeratorGate>
      {moderator => (
        <Screen
          title="Moderation"
          isScrollable={false}
          action={
            <IconButton
              label="Change a role"
              icon="person-add-outline"
              onPress={() => setIsRoleSheetOpen(true)}
            />
          }
          footer={
            tab === 'perks' && (
              <Button
                label="New partner perk"
                icon="add"
                onPress={() => navigation.navigate('PerkForm', {})}
              />
            )
          }
        >
          <Toolbar>
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
          </Toolbar>
          {tab === 'reports' && <ReportList userId={moderator.id} />}
          {tab === 'hidden' && <HiddenReviewList userId={moderator.id} />}
          {tab === 'perks' && <PerkList userId={moderator.id} />}
          {isRoleSheetOpen && <ModeratorRoleSheet onClose={() => setIsRoleSheetOpen(false)} />}
        </Screen>
      )}
    </ModeratorGate>
  );
}
