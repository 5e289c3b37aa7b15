import { useState } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Screen, Toolbar } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { HiddenReviewList, ReportList } from '../components/moderation/ModerationLists';
import { ModerationMenu } from '../components/moderation/ModerationMenu';
import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { PerkList } from '../components/moderation/PerkList';

const TABS = [
  { value: 'reports', label: 'Reports' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'perks', label: 'Perks' },
] as const;

export function ModerationScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('reports');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <ModeratorGate>
      {moderator => (
        <Screen
          title="Moderation"
          isScrollable={false}
          action={
            <IconButton
              label="More tools"
              icon="ellipsis-horizontal"
              size={22}
              onPress={() => setIsMenuOpen(true)}
            />
          }
        >
          <Toolbar>
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
          </Toolbar>
          {tab === 'reports' && <ReportList userId={moderator.id} />}
          {tab === 'hidden' && <HiddenReviewList userId={moderator.id} />}
          {tab === 'perks' && <PerkList userId={moderator.id} />}
          {isMenuOpen && <ModerationMenu onClose={() => setIsMenuOpen(false)} />}
        </Screen>
      )}
    </ModeratorGate>
  );
}
