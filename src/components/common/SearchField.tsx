import { MAX_SEARCH_LENGTH } from '@corklight/core/catalog';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from '../../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, onSubmit, autoFocus }: SearchFieldProps) {
  return (
    <Row style={styles.field}>
      <Icon name="search" color="hint" />
      <TextInput
        aria-label={label}
        placeholder={label}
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
  return (
    <Touchable label={label} onPress={onPress}>
      <Row style={styles.field}>
        <Icon name="search" color="hint" />
        <AppText color="hint" numberOfLines={1}>
          {label}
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
