import { isPrivateWineId, type Wine } from '@corklight/core/wine';
import { useState } from 'react';
import { Column } from '../common/Layout';
import { ScrollContent } from '../common/Screen';
import { UnderlineTabs } from '../common/UnderlineTabs';
import { PalateFitCard } from './PalateFitCard';
import { WineHeadline } from './WineHeadline';
import { WineOverview } from './WineOverview';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'reviews', label: 'Reviews' },
] as const;

export function WineTabs({ wine }: { wine: Wine }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('overview');
  return (
    <ScrollContent>
      <Column gap="lg">
        <WineHeadline wine={wine} />
        <PalateFitCard wine={wine} />
        {!isPrivateWineId(wine.id) && <UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
        {tab === 'overview' && <WineOverview wine={wine} />}
      </Column>
    </ScrollContent>
  );
}
