import type { PremiumFeature, User } from '@corklight/core/account';
import type { ReactNode } from 'react';
import { usePalate } from '../../hooks/usePalate';
import { useFeatureTitle } from '../../hooks/useRewards';
import { MemberGate } from '../account/MemberGate';
import { Screen } from '../common/Screen';
import { QuizInvitation } from '../quiz/QuizInvitation';
import { UnlockInvitation } from './UnlockInvitation';

interface PremiumScreenProps {
  feature: PremiumFeature;
  /** Whether a member can use part of the feature before unlocking it. */
  hasFreeTrial?: boolean;
  children(member: User): ReactNode;
}

/** Renders `children` for a member who can use `feature` and has a palate. */
export function PremiumScreen({ feature, hasFreeTrial, children }: PremiumScreenProps) {
  const palate = usePalate();
  const title = useFeatureTitle(feature);

  function renderFeature(member: User): ReactNode {
    if (hasFreeTrial || member.unlockedFeatures.includes(feature)) {
      return palate ? children(member) : <QuizInvitation />;
    }
    return <UnlockInvitation feature={feature} title="Not unlocked yet" />;
  }

  return (
    <MemberGate title={title} purpose="unlock rewards">
      {member => <Screen title={title}>{renderFeature(member)}</Screen>}
    </MemberGate>
  );
}
