import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePalate } from '../../hooks/usePalate';
import { useRequireMember } from '../../hooks/useRequireMember';
import { Illustration } from '../art/Illustration';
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
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <HeroCard>
        <Column gap="lg">
          {!isNarrow && (
            <Column style={styles.art}>
              <Illustration scene="signUp" />
            </Column>
          )}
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

const styles = StyleSheet.create({ art: { alignItems: 'center' } });
