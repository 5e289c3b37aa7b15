import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { Illustration, type IllustrationProps } from '../art/Illustration';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';

export type EmptyStateProps = IllustrationProps & {
  title: string;
  hint: string;
  /** The first is drawn as the primary button. */
  actions?: ButtonProps[];
};

/** Centered in the space that its parent has left. It is compact in a narrow window. */
export function EmptyState({ title, hint, actions = [], ...illustrationProps }: EmptyStateProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Column gap="sm" style={[styles.container, isNarrow ? styles.compact : styles.padded]}>
      <Illustration {...illustrationProps} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText
        variant={isNarrow ? 'small' : 'body'}
        color="secondary"
        isCentered
        style={styles.hint}
      >
        {hint}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { paddingTop: spacing.md },
  padded: { paddingVertical: spacing.xl },
  hint: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, marginTop: spacing.md },
});
