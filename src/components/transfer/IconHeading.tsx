import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';

export interface IconHeadingProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function IconHeading({ icon, title, detail }: IconHeadingProps) {
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small">{detail}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
