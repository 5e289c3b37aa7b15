import type { PremiumFeature, User } from '@corklight/core/account';
import { getPerkAvailability, type Perk, type Rewards } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import union from 'lodash/union';
import { useRedeemPerk } from '../../hooks/useRewards';
import { confirmAction } from '../../stores/dialog';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { FEATURE_SCREENS } from './featureScreens';
import { PerkCard } from './PerkCard';
import { RedemptionDetails } from './RedemptionDetails';

type RewardProps = Rewards & { member: User };

function OwnedRewards({ member, perks, redemptions, featureTitles, flightAxes }: RewardProps) {
  const navigation = useNavigation();
  const hasFreeFlight = flightAxes.length > 0 || perks.some(perk => perk.id === 'tasting_flights');
  const features = union<PremiumFeature>(
    member.unlockedFeatures,
    hasFreeFlight ? ['tasting_flights'] : [],
  );
  const codeRedemptions = redemptions.filter(redemption => redemption.code !== null);
  if (features.length + codeRedemptions.length === 0) {
    return null;
  }
  return (
    <Section title="Your rewards">
      {features.length > 0 && (
        <MenuGroup>
          {features.map(feature => (
            <MenuRow
              key={feature}
              label={featureTitles[feature]}
              detail={
                member.unlockedFeatures.includes(feature) ? 'Unlocked' : 'Your first flight is free'
              }
              icon={FEATURE_SCREENS[feature].icon}
              onPress={() => navigation.navigate(FEATURE_SCREENS[feature].route)}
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

export function RewardSections(props: RewardProps) {
  const { member, perks, redemptions } = props;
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
      <OwnedRewards {...props} />
      {featureCards.length > 0 && (
        <Section title="Premium features" subtitle="Unlock once, keep for good">
          {featureCards}
        </Section>
      )}
      <Section title="Partner perks" subtitle="Codes to use with our partners">
        {member.isSuspended ? <SuspensionNotice /> : partnerCards}
        {!member.isSuspended && partnerCards.length === 0 && (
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
