import type { User } from '@corklight/core/account';
import type { Tier } from '@corklight/core/tiers';
import { format } from 'date-fns/format';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { TierBadge } from '../wine/WineBadges';
import { TierMedal } from './TierMedal';

export function ProfileHeading({ member, tier }: { member: User; tier: Tier }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row gap="lg">
      <TierMedal tier={tier} size={isNarrow ? 48 : 72} />
      <Column isFlexible gap="xs">
        <AppText variant={isNarrow ? 'heading' : 'title'}>{member.displayName}</AppText>
        <Row isWrapping>
          <TierBadge tier={tier} />
          <AppText variant="small">Joined {format(member.createdAt, 'MMM yyyy')}</AppText>
        </Row>
      </Column>
    </Row>
  );
}
