import { MAX_FACT_COUNT } from '@corklight/core/sommelier/memory';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MemberGate } from '../components/account/MemberGate';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Column, Row } from '../components/common/Layout';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { useSommelierMemory } from '../hooks/useSommelierMemory';
import { confirmAction } from '../stores/dialog';
import { spacing } from '../theme/scales';
import { surfaceStyles } from '../theme/surfaceStyles';

const TITLE = 'Memory';

function Memory({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const { factsQuery, deleteFacts, isDeleting } = useSommelierMemory(userId);

  async function confirmDeleteAll(facts: string[]): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Forget everything?',
      message: 'The sommelier will forget these likes and dislikes. Your chat and palate stay.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteFacts(facts);
    }
  }

  function renderFacts(facts: string[]) {
    if (facts.length === 0) {
      return (
        <EmptyState
          icon="bookmark"
          title="Nothing remembered yet"
          hint="Tell the sommelier something like “I love fruity reds”, and it will show up here."
          actions={[{ label: 'Back to the chat', onPress: navigation.goBack }]}
        />
      );
    }
    return (
      <>
        <AppText color="secondary">
          These notes from your chats shape your picks. The sommelier keeps the latest{' '}
          {MAX_FACT_COUNT}.
        </AppText>
        <Column gap="sm">
          {[...facts].reverse().map(fact => (
            <Row key={fact} isSpread style={[surfaceStyles.card, styles.fact]}>
              <AppText color="heading">{fact}</AppText>
              <IconButton
                label={`Forget: ${fact}`}
                icon="trash-outline"
                size={20}
                color="secondary"
                disabled={isDeleting}
                onPress={() => deleteFacts([fact])}
              />
            </Row>
          ))}
        </Column>
        <Button
          label="Forget everything"
          variant="plainDanger"
          isDisabled={isDeleting}
          onPress={() => confirmDeleteAll(facts)}
        />
      </>
    );
  }

  return (
    <Screen title={TITLE}>
      <QueryView query={factsQuery}>{renderFacts}</QueryView>
    </Screen>
  );
}

export function SommelierMemoryScreen() {
  return (
    <MemberGate title={TITLE} purpose="ask the sommelier">
      {member => <Memory userId={member.id} />}
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  fact: { padding: spacing.xs, paddingLeft: spacing.lg },
});
