import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export interface HeaderProps {
  title: string;
  /** `tab` has a large title and no back button. `form` has a close button. */
  kind?: 'page' | 'tab' | 'form';
  action?: ReactNode;
  /** Replaces the default, which leaves the screen. */
  onBack?: () => void;
}

export function Header({ title, kind = 'page', action, onBack }: HeaderProps) {
  const navigation = useNavigation();
  if (kind === 'tab') {
    return (
      <Row isSpread style={[styles.header, styles.tabHeader]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {action}
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <IconButton
        label={kind === 'form' ? 'Close' : 'Back'}
        icon={kind === 'form' ? 'close' : 'chevron-back'}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText role="heading" variant="heading" numberOfLines={2} isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  tabHeader: { minHeight: 64, paddingLeft: spacing.gutter },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
