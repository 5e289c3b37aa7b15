import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDialogStore } from '../../stores/dialog';
import { dismissToast, useToastStore, type Toast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;
const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'errorText' },
  tokens: { name: 'sparkles', color: 'star' },
} as const;

function ToastView({ toast }: { toast: Toast }) {
  return (
    <Row role="status" isWrapping style={styles.toast}>
      <Row style={styles.message}>
        <Icon {...ICONS[toast.kind]} size={ICON_SIZE} />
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
      {toast.detail ? (
        <AppText variant="small" color="body" style={styles.detail}>
          {toast.detail}
        </AppText>
      ) : null}
    </Row>
  );
}

/** The current toasts. They take their own space in the layout, so they cover no field. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }) {
  const toasts = useToastStore(state => state.toasts);
  if (toasts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.host, { marginBottom: bottomInset }]}>
      {toasts.map(toast => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

/** Shows the toasts on the focused screen, unless an open sheet shows them. */
export function ScreenToastHost({ bottomInset }: { bottomInset: number }) {
  const isFocused = useIsFocused();
  const hasOpenSheet = useDialogStore(state => state.openSheetCount > 0);
  return isFocused && !hasOpenSheet ? <ToastHost bottomInset={bottomInset} /> : null;
}

const styles = StyleSheet.create({
  host: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  toast: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.track,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  detail: { width: '100%', paddingLeft: ICON_SIZE + spacing.sm, paddingBottom: spacing.md },
  action: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: spacing.xs },
});
