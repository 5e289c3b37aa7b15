import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';

export interface IconHeadingProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function IconHeading({ icon, title, detail }: IconHeadingProps) {
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={22} color="selectedText" />
      </View>
      <Column isFlexible>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small">{detail}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  iconTile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.selectedChip,
  },
});
