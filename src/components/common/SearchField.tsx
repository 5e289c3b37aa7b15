import { MAX_SEARCH_LENGTH } from '@corklight/core/catalog';
import { StyleSheet, TextInput } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const MAX_NARROW_PLACEHOLDER_LENGTH = 20;

/** Shortens a label that a narrow window would clip. */
function usePlaceholder(label: string): string {
  const isNarrow = useIsNarrowWindow();
  return isNarrow && label.length > MAX_NARROW_PLACEHOLDER_LENGTH ? 'Search' : label;
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, onSubmit, autoFocus }: SearchFieldProps) {
  const placeholder = usePlaceholder(label);
  return (
    <Row style={styles.field}>
      <Icon name="search" color="hint" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.hint}
        selectionColor={colors.accentGraphic}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          color="hint"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

/** Looks like a SearchField, and opens a search screen. */
export function SearchButton({ label, onPress }: { label: string; onPress(): void }) {
  const placeholder = usePlaceholder(label);
  return (
    <Touchable label={label} onPress={onPress}>
      <Row style={styles.field}>
        <Icon name="search" color="hint" />
        <AppText color="hint" numberOfLines={1}>
          {placeholder}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.heading,
    fontSize: typography.body.fontSize,
  },
});
