import { EARNING_KINDS, TOKEN_AMOUNTS } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { HeroCard } from '../common/HeroCard';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { TOKEN_EVENT_STYLES } from './tokenEventStyles';

export function BalanceHero({ tokenBalance }: { tokenBalance: number }) {
  const balanceText = formatCount(tokenBalance, 'token');
  return (
    <HeroCard>
      <Column accessible role="group" aria-label={`Your balance: ${balanceText}`}>
        <AppText variant="label">Your balance</AppText>
        <Row>
          <Icon name="sparkles" size={26} color="star" />
          <AppText variant="display">{balanceText}</AppText>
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
