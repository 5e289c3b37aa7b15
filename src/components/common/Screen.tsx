import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
}

/** The frame of every screen: safe areas, header, offline banner and keyboard avoidance. */
export function Screen({ children, footer, isScrollable = true, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <Column isFlexible style={[styles.page, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <OfflineBanner />
        <Header {...headerProps} />
        {isScrollable ? (
          <ScrollContent>{children}</ScrollContent>
        ) : (
          <Column isFlexible>{children}</Column>
        )}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </Column>
  );
}

/** Controls that stay above a list, such as a search field and filters. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <Column gap="xs" style={styles.toolbar}>
      {children}
    </Column>
  );
}

export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  toolbar: { paddingHorizontal: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.track,
  },
});
