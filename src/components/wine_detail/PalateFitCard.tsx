import { calculateMatchScore, type Taste } from '@corklight/core/taste';
import { writePickReason } from '@corklight/core/verdict';
import type { WineType } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { usePalate } from '../../hooks/usePalate';
import { useMember } from '../../stores/account';
import { AppText } from '../common/AppText';
import { Card, Column, Row } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { MatchRing } from '../taste/MatchRing';

/** How `wine` fits the palate. Only a member sees the percentage. */
export function PalateFitCard({ wine }: { wine: Taste & { type: WineType } }) {
  const navigation = useNavigation();
  const member = useMember();
  const palate = usePalate();
  if (!palate) {
    return (
      <MenuGroup>
        <MenuRow
          icon="sparkles-outline"
          label="Will you like it?"
          detail="Take the quiz to find out"
          onPress={() => navigation.navigate('Quiz')}
        />
      </MenuGroup>
    );
  }
  return (
    <Card>
      <Row gap="lg">
        {member && <MatchRing score={calculateMatchScore(palate, wine)} size="small" />}
        <Column isFlexible gap="xs">
          <AppText variant="strong">How it fits you</AppText>
          <AppText variant="small" color="body">
            {writePickReason(palate, wine)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
