import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

interface MemberRowProps {
  name: string;
  actionLabel: string;
  mutation: { isPending: boolean; mutate(): void };
}

/** A member's name, with a button that lifts their block or suspension. */
export function MemberRow({ name, actionLabel, mutation }: MemberRowProps) {
  return (
    <Row isSpread isWrapping style={styles.row}>
      <AppText variant="strong">{name}</AppText>
      <Button
        label={actionLabel}
        accessibleLabel={`${actionLabel} ${name}`}
        variant="secondary"
        isLoading={mutation.isPending}
        onPress={mutation.mutate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
