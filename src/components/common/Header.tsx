import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackStep } from '../../hooks/useBackStep';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export interface HeaderProps {
  title: string;
  /** `tab` has a large title and no back button. `form` has a close button. */
  kind?: 'page' | 'tab' | 'form';
  action?: ReactNode;
  /** Makes the back button and gesture go to a previous step instead of leaving the screen. */
  onBack?: () => void;
}

function TabHeader({ title, action }: HeaderProps) {
  return (
    <Row isSpread isWrapping style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View style={styles.tabAction}>{action}</View>
    </Row>
  );
}

function StackHeader({ title, kind, action, onBack }: HeaderProps) {
  const navigation = useNavigation();
  useBackStep(onBack);
  return (
    <Row style={styles.header}>
      <IconButton
        label={kind === 'form' ? 'Close' : 'Back'}
        icon={kind === 'form' ? 'close' : 'chevron-back'}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="heading" numberOfLines={2} isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function Header(props: HeaderProps) {
  return props.kind === 'tab' ? <TabHeader {...props} /> : <StackHeader {...props} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  tabHeader: { minHeight: 64, alignContent: 'center', rowGap: 0, paddingLeft: spacing.gutter },
  tabAction: { marginLeft: 'auto' },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
