import { questionTextSchema } from '@corklight/core/sommelier/chat';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from '../../theme/scales';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineError';
import { Row } from '../common/Layout';

interface ComposerProps {
  text: string;
  canSend: boolean;
  isStreaming: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  onStop(): void;
}

export function Composer({
  text,
  canSend,
  isStreaming,
  onChangeText,
  onSend,
  onStop,
}: ComposerProps) {
  const { error } = questionTextSchema.safeParse(text);
  const isDisabled = !canSend || error !== undefined;
  return (
    <>
      <InlineError message={text.trim() && error?.issues[0].message} />
      <Row style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Ask a question"
          value={text}
          onChangeText={onChangeText}
          keyboardAppearance="dark"
          placeholderTextColor={colors.hint}
          selectionColor={colors.accentGraphic}
          style={styles.input}
        />
        {isStreaming ? (
          <IconButton label="Stop" icon="stop" size={20} onPress={onStop} style={styles.button} />
        ) : (
          <IconButton
            label="Send"
            icon="arrow-up"
            disabled={isDisabled}
            onPress={onSend}
            style={[styles.button, !isDisabled && styles.enabled]}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    // A multiline input on iOS ignores `paddingVertical`.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
    color: colors.heading,
    fontSize: typography.body.fontSize,
    lineHeight: typography.strong.lineHeight,
  },
  button: { borderRadius: radii.round, backgroundColor: colors.track },
  enabled: { backgroundColor: colors.accent },
});
