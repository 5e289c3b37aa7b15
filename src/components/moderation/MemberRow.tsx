import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';

interface MemberRowProps {
  name: string;
  actionLabel: string;
  mutation: { isPending: boolean; mutate(): void };
}

/** A member's name, with a button that lifts their block or suspension. */
export function MemberRow({ name, actionLabel, mutation }: MemberRowProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <AppText variant="strong">{name}</AppText>
        <Button
          label={actionLabel}
          accessibleLabel={`${actionLabel} ${name}`}
          variant="secondary"
          isFlexible={isNarrow}
          isLoading={mutation.isPending}
          onPress={mutation.mutate}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingVertical: spacing.md },
});
