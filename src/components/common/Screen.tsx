import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useHasTabBar } from '../../hooks/useBottomInset';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { Divider } from './Divider';
import { Gradient } from './Gradient';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScrollInsetContext, useScrollEndPadding } from './scrollInset';
import { ScreenToastHost } from './ToastHost';

interface ScreenProps extends Omit<HeaderProps, 'isTransparent'> {
  children: ReactNode;
  /** Pinned below the content and above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Fills the window behind the header, content and tab bar: a Gradient or a camera preview. */
  background?: ReactNode;
  /** Pass false when the content is a list, which pads its end by `useScrollEndPadding`. */
  isScrollable?: boolean;
  /** Pass false to omit the lines under the header and above the footer. */
  hasDividers?: boolean;
}

/** The frame of every screen: insets, header, offline banner, toasts and keyboard avoidance. */
export function Screen({
  children,
  footer,
  background,
  isScrollable = true,
  hasDividers = true,
  ...headerProps
}: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const hasTabBar = useHasTabBar();
  // Without a footer, the content scrolls to the edge of the window.
  const scrollInset = footer ? 0 : bottomInset;
  return (
    <View style={[styles.page, { paddingTop: topInset, paddingBottom: bottomInset - scrollInset }]}>
      {background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
      <KeyboardAvoidingView behavior="padding" style={styles.foreground}>
        <Header {...headerProps} isTransparent={Boolean(background)} />
        {hasDividers && <Divider />}
        <OfflineBanner />
        <View style={styles.foreground}>
          <ScrollInsetContext value={scrollInset}>
            {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
          </ScrollInsetContext>
        </View>
        <ScreenToastHost bottomInset={scrollInset} />
        {footer ? (
          <>
            {hasDividers && <Divider />}
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          </>
        ) : null}
      </KeyboardAvoidingView>
      {hasTabBar && !footer && (
        <View style={[styles.fade, { height: bottomInset }]}>
          <Gradient from="bottom" color="page" solidFraction={0.4} />
        </View>
      )}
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

export function ScrollContent({ children }: { children: ReactNode }) {
  const paddingBottom = useScrollEndPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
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
  toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
