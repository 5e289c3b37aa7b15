import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '../../stores/dialog';
import { colors } from '../../theme/colors';
import { durations, radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. Unmount it before navigating. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  useEffect(registerOpenSheet, []);
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ToastHost />
        <FadeIn durationMs={durations.sheet} style={styles.sheet}>
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" variant="round" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.gutter + insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </FadeIn>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.borderStrong}`,
  },
  header: { padding: spacing.md, paddingLeft: spacing.gutter },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
