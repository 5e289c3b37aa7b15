import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { DividedList } from '../common/Divider';
import { Icon, type IconName } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';

export type Topic = readonly [icon: IconName, title: string, text: string];

export function TopicList({ topics }: { topics: readonly Topic[] }) {
  return (
    <Card style={styles.card}>
      <DividedList>
        {topics.map(([icon, title, text]) => (
          <Column key={title} gap="sm" style={styles.topic}>
            <Row gap="md">
              <Icon name={icon} size={22} color="body" />
              <AppText role="heading" variant="strong">
                {title}
              </AppText>
            </Row>
            <AppText variant="small" color="body">
              {text}
            </AppText>
          </Column>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  topic: { paddingVertical: spacing.lg },
});
