import type { JournalEntry } from '@corklight/core/cellar/journalEntries';
import { useNavigation } from '@react-navigation/native';
import { useTastingLesson } from '../../hooks/useTastingLesson';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export function LessonCard({ tasting, wine }: Pick<JournalEntry, 'tasting' | 'wine'>) {
  const navigation = useNavigation();
  const { styleId, title, text } = useTastingLesson(wine, tasting.createdAt);
  return (
    <Touchable
      label={joinDetails(title, text)}
      onPress={() => navigation.navigate('Style', { styleId })}
    >
      <Card surface="raised" gap="sm">
        <Row gap="md">
          <Icon name="bulb-outline" size={22} color="body" />
          <Column isFlexible>
            <AppText variant="strong">{title}</AppText>
          </Column>
          <Icon name="chevron-forward" size={18} color="hint" />
        </Row>
        <AppText variant="small" color="body">
          {text}
        </AppText>
      </Card>
    </Touchable>
  );
}
