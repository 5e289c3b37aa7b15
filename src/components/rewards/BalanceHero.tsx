import { EARNING_KINDS, TOKEN_AMOUNTS } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { Illustration } from '../art/Illustration';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { HeroCard } from '../common/HeroCard';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { TOKEN_EVENT_STYLES } from './tokenEventStyles';

interface BalanceHeroProps {
  tokenBalance: number;
  /** Pass false while the screen shows the mascot elsewhere. */
  hasMascot: boolean;
}

export function BalanceHero({ tokenBalance, hasMascot }: BalanceHeroProps) {
  return (
    <HeroCard art={hasMascot && <Illustration scene="rewards" />}>
      <Column
        accessible
        role="group"
        aria-label={`Your balance: ${formatCount(tokenBalance, 'token')}`}
      >
        <AppText variant="label">Your tokens</AppText>
        <Row>
          <Icon name="sparkles" size={26} color="star" />
          <AppText variant="display">{tokenBalance.toLocaleString('en-US')}</AppText>
        </Row>
      </Column>
      <Row isWrapping>
        {EARNING_KINDS.map(kind => (
          <Badge key={kind} label={`${TOKEN_EVENT_STYLES[kind].label} +${TOKEN_AMOUNTS[kind]}`} />
        ))}
      </Row>
    </HeroCard>
  );
}
