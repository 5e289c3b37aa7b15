import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { dismissToast, useToastStore, type Toast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 92;

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'errorText' },
  tokens: { name: 'sparkles', color: 'star' },
} as const;

function ToastView({ toast }: { toast: Toast }) {
  useAnnouncement(toast.message);
  return (
    <Row
      role="status"
      isWrapping
      style={[styles.toast, toast.actions.length === 0 && styles.passive]}
    >
      <Row style={styles.message}>
        <Icon {...ICONS[toast.kind]} />
        <AppText variant="label">{toast.message}</AppText>
      </Row>
      <Row>
        {toast.actions.map(action => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => {
              dismissToast(toast.id);
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="label" color="selectedText">
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

export function ToastHost() {
  const toasts = useToastStore(state => state.toasts);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View
      style={[styles.host, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      {toasts.map(toast => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.selectedChip,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  action: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: spacing.xs },
});
