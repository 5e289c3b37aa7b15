import { useState } from 'react';
import { Button } from '../components/common/Button';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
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
  { value: 'more', label: 'More' },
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
          {tab === 'more' && (
            <Toolbar>
              <MenuGroup>
                <MenuRow
                  label="Suspended members"
                  icon="ban-outline"
                  onPress={() => navigation.navigate('SuspendedMembers')}
                />
                <MenuRow
                  label="Action log"
                  icon="time-outline"
                  onPress={() => navigation.navigate('ModerationLog')}
                />
                <MenuRow
                  label="Change a role"
                  icon="person-add-outline"
                  onPress={() => setIsRoleSheetOpen(true)}
                />
              </MenuGroup>
            </Toolbar>
          )}
          {isRoleSheetOpen && <ModeratorRoleSheet onClose={() => setIsRoleSheetOpen(false)} />}
        </Screen>
      )}
    </ModeratorGate>
  );
}
