import { usePalate } from '../../hooks/usePalate';
import { useRequireMember } from '../../hooks/useRequireMember';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { PalateSection } from './PalateSection';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'book', text: 'Remember every wine you try' },
  { icon: 'trending-up', text: 'Get picks that grow with your taste' },
  { icon: 'gift', text: 'Earn tokens for rewards' },
];

export function GuestProfile() {
  const requireMember = useRequireMember();
  const hasPalate = usePalate() !== null;
  return (
    <>
      <HeroCard>
        <Column gap="lg">
          <AppText role="heading" variant="title">
            {hasPalate ? 'Save your palate' : 'Start your wine journey'}
          </AppText>
          <Column gap="sm">
            {BENEFITS.map(({ icon, text }) => (
              <Row key={icon} gap="md">
                <Icon name={icon} size={18} />
                <AppText color="onAccent">{text}</AppText>
              </Row>
            ))}
          </Column>
          <Button
            label="Sign up or sign in"
            onPress={() =>
              requireMember(hasPalate ? 'save your palate' : 'start your wine journey')
            }
          />
        </Column>
      </HeroCard>
      <PalateSection />
    </>
  );
}
