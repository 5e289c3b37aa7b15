import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackStep } from '../../hooks/useBackStep';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { IconButton, IconButtonVariantContext } from './IconButton';
import { Row } from './Layout';

const MAX_TITLE_SCALE = 1.15;

export interface HeaderProps {
  title: string;
  /** `tab` has a large title and no back button. `form` has a close button. */
  kind?: 'page' | 'tab' | 'form';
  /** Drawn before the title of a `tab` header, such as an avatar. */
  leading?: ReactNode;
  action?: ReactNode;
  /** Makes the back button and gesture go to a previous step instead of leaving the screen. */
  onBack?: () => void;
  /** Darkens the buttons, for use over a gradient or a camera preview. */
  isTransparent?: boolean;
}

function TabHeader({ title, leading, action }: HeaderProps) {
  return (
    <Row isSpread isWrapping style={[styles.header, styles.tabHeader]}>
      <Row gap="md">
        {leading}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
      </Row>
      <View style={styles.tabAction}>{action}</View>
    </Row>
  );
}

function StackHeader({ title, kind, action, onBack }: HeaderProps) {
  const navigation = useNavigation();
  useBackStep(onBack);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        label={kind === 'form' ? 'Close' : 'Back'}
        icon={kind === 'form' ? 'close' : 'chevron-back'}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function Header(props: HeaderProps) {
  return (
    <IconButtonVariantContext value={props.isTransparent ? 'overlay' : 'round'}>
      {props.kind === 'tab' ? <TabHeader {...props} /> : <StackHeader {...props} />}
    </IconButtonVariantContext>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  tabHeader: { alignContent: 'center', rowGap: 0, paddingLeft: spacing.gutter },
  tabAction: { marginLeft: 'auto' },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
