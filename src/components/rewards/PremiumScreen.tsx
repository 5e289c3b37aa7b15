import type { PremiumFeature, User } from '@corklight/core/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePalate } from '../../hooks/usePalate';
import { MemberGate } from '../account/MemberGate';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { QuizInvitation } from '../quiz/QuizInvitation';
import { FEATURE_SCREENS } from './featureScreens';

interface PremiumScreenProps {
  feature: PremiumFeature;
  children(member: User): ReactNode;
}

/** Renders `children` for a member who has unlocked `feature` and has a palate. */
export function PremiumScreen({ feature, children }: PremiumScreenProps) {
  const navigation = useNavigation();
  const palate = usePalate();
  const { title } = FEATURE_SCREENS[feature];

  function renderFeature(member: User): ReactNode {
    if (member.unlockedFeatures.includes(feature)) {
      return palate ? children(member) : <QuizInvitation />;
    }
    return (
      <EmptyState
        scene="rewards"
        title="Not unlocked yet"
        hint="Scans, tastings and reviews earn the tokens that unlock it."
        actions={[{ label: 'Open Rewards', onPress: () => navigation.navigate('Rewards') }]}
      />
    );
  }

  return (
    <MemberGate title={title} purpose="unlock rewards">
      {member => <Screen title={title}>{renderFeature(member)}</Screen>}
    </MemberGate>
  );
}
