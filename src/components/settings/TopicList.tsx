import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { IconTile } from '../common/IconTile';

export type Topic = readonly [icon: IconName, title: string, text: string];

export function TopicList({ topics }: { topics: readonly Topic[] }) {
  return topics.map(([icon, title, text]) => (
    <Row key={title} gap="lg" style={styles.topic}>
      <IconTile icon={icon} />
      <Column isFlexible gap="xs">
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText variant="small" color="body">
          {text}
        </AppText>
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start' },
});
