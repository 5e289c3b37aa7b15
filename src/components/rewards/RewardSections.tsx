import type { User } from '@corklight/core/account';
import { getPerkAvailability, type Perk, type Rewards } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { useRedeemPerk } from '../../hooks/useRewards';
import { confirmAction } from '../../stores/dialog';
import { AppText } from '../common/AppText';
import { Card } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { FEATURE_SCREENS } from './featureScreens';
import { PerkCard } from './PerkCard';
import { RedemptionDetails } from './RedemptionDetails';

function OwnedRewards({ member, redemptions }: Pick<Rewards, 'redemptions'> & { member: User }) {
  const navigation = useNavigation();
  const featureScreens = member.unlockedFeatures.map(feature => FEATURE_SCREENS[feature]);
  const codeRedemptions = redemptions.filter(redemption => redemption.code !== null);
  if (featureScreens.length + codeRedemptions.length === 0) {
    return null;
  }
  return (
    <Section title="Your rewards">
      {featureScreens.length > 0 && (
        <MenuGroup>
          {featureScreens.map(({ route, title, icon }) => (
            <MenuRow
              key={route}
              label={title}
              detail="Unlocked"
              icon={icon}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </MenuGroup>
      )}
      {codeRedemptions.map(redemption => (
        <Card key={redemption.id}>
          <RedemptionDetails redemption={redemption} />
        </Card>
      ))}
    </Section>
  );
}

export function RewardSections({ member, perks, redemptions }: Rewards & { member: User }) {
  const redeem = useRedeemPerk(member.id);

  async function confirmRedemption(perk: Perk): Promise<void> {
    const isConfirmed = await confirmAction({
      title: perk.title,
      message: `You’ll have ${formatCount(member.tokenBalance - perk.cost, 'token')} left.`,
      confirmLabel: `Spend ${formatCount(perk.cost, 'token')}`,
    });
    if (isConfirmed) {
      const redeemedCount = redemptions.filter(({ perkId }) => perkId === perk.id).length;
      redeem.mutate({ perk, redeemedCount });
    }
  }

  function renderPerks(kind: Perk['kind']) {
    return perks
      .map(perk => ({ perk, availability: getPerkAvailability(perk, member, redemptions) }))
      .filter(({ perk, availability }) => perk.kind === kind && availability !== 'limit_reached')
      .map(({ perk, availability }) => (
        <PerkCard
          key={perk.id}
          perk={perk}
          availability={availability}
          tokenBalance={member.tokenBalance}
          isRedeeming={redeem.isPending && redeem.variables.perk.id === perk.id}
          onRedeem={() => confirmRedemption(perk)}
        />
      ));
  }

  const featureCards = renderPerks('feature');
  const partnerCards = renderPerks('partner_code');
  return (
    <>
      <OwnedRewards member={member} redemptions={redemptions} />
      {featureCards.length > 0 && (
        <Section title="Premium features" subtitle="Unlock once, keep for good">
          {featureCards}
        </Section>
      )}
      <Section title="Partner perks" subtitle="Codes to use with our partners">
        {partnerCards}
        {partnerCards.length === 0 && (
          <Card>
            <AppText variant="small">No new perks right now. Your tokens never expire.</AppText>
          </Card>
        )}
      </Section>
      {redeem.data && (
        <Sheet title="It’s yours" onClose={redeem.reset}>
          <RedemptionDetails redemption={redeem.data.redemption} onOpenFeature={redeem.reset} />
          <AppText variant="small">You’ll always find it under Your rewards.</AppText>
        </Sheet>
      )}
    </>
  );
}
