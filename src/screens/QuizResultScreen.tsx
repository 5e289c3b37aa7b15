import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FadeIn } from '../components/common/FadeIn';
import { HeroCard } from '../components/common/HeroCard';
import { Row } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { PickList } from '../components/discover/PickList';
import { PalateCard } from '../components/quiz/PalateCard';
import { QuizInvitation } from '../components/quiz/QuizInvitation';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { usePalate } from '../hooks/usePalate';
import { useRequireMember } from '../hooks/useRequireMember';
import type { ScreenProps } from '../navigation/routes';
import { useMember } from '../stores/account';
import { durations } from '../theme/scales';

const FIRST_PICK_COUNT = 3;

export function QuizResultScreen({ navigation }: ScreenProps<'QuizResult'>) {
  const palate = usePalate();
  const isNarrow = useIsNarrowWindow();
  const member = useMember();
  const requireMember = useRequireMember();
  if (!palate) {
    return (
      <Screen title="Your palate">
        <QuizInvitation />
      </Screen>
    );
  }
  return (
    <Screen
      title="Your palate"
      kind="form"
      footer={
        <Row isWrapping>
          <Button
            label="Done"
            variant={member ? 'primary' : 'secondary'}
            isFlexible
            onPress={navigation.goBack}
          />
          {!member && (
            <Button
              label={isNarrow ? 'Save' : 'Save my result'}
              accessibleLabel="Save my result"
              isFlexible
              onPress={() => requireMember('save your result')}
            />
          )}
        </Row>
      }
    >
      <FadeIn durationMs={durations.reveal}>
        <PalateCard palate={palate} />
      </FadeIn>
      <FadeIn durationMs={durations.reveal} delayMs={200}>
        <HeroCard>
          <AppText variant="label">Say this in a shop or restaurant</AppText>
          <AppText variant="heading">“{PALATE_STYLES[palate.wineType].shopSentence}”</AppText>
        </HeroCard>
      </FadeIn>
      <Section title="Start with these">
        <PickList maxCount={FIRST_PICK_COUNT} />
      </Section>
    </Screen>
  );
}
