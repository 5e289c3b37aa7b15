import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useHasTabBar } from '../../hooks/useBottomInset';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Gradient } from './Gradient';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenToastHost } from './ToastHost';

/** Less than a list's bottom padding, so that its last row clears the tab bar. */
const LIST_TAB_BAR_OVERLAP = spacing.sm;

interface ScreenProps extends Omit<HeaderProps, 'isTransparent'> {
  children: ReactNode;
  /** Pinned below the content and above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Fills the window behind the header, content and tab bar: a Gradient or a camera preview. */
  background?: ReactNode;
  /** Pass false when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
}

/** The frame of every screen: insets, header, offline banner, toasts and keyboard avoidance. */
export function Screen({
  children,
  footer,
  background,
  isScrollable = true,
  ...headerProps
}: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const hasTabBar = useHasTabBar();
  const isBehindTabBar = hasTabBar && !footer && !background;
  const maxOverlap = isScrollable ? bottomInset : LIST_TAB_BAR_OVERLAP;
  const overlap = isBehindTabBar ? maxOverlap : 0;
  return (
    <View style={[styles.page, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      {background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
      <KeyboardAvoidingView behavior="padding" style={styles.foreground}>
        <OfflineBanner />
        <Header {...headerProps} isTransparent={Boolean(background)} />
        <View style={[styles.foreground, { marginBottom: -overlap }]}>
          {isScrollable ? (
            <ScrollContent bottomInset={overlap}>{children}</ScrollContent>
          ) : (
            children
          )}
          {isBehindTabBar && (
            <View style={[styles.fade, { height: overlap }]}>
              <Gradient from="bottom" color="page" solidFraction={0.4} />
            </View>
          )}
        </View>
        <ScreenToastHost />
        {footer ? (
          <Column gap="sm" style={[styles.footer, !background && styles.footerRule]}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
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

interface ScrollContentProps {
  children: ReactNode;
  /** Extra padding after the content. */
  bottomInset?: number;
}

export function ScrollContent({ children, bottomInset = 0 }: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  foreground: { flex: 1, pointerEvents: 'box-none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.border },
});
