import type { BlockedAuthor } from '@corklight/core/reviews';
import { StyleSheet } from 'react-native';
import { MemberGate } from '../components/account/MemberGate';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconTile } from '../components/common/IconTile';
import { Column, Row } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { useBlockedAuthors, useUnblockAuthor } from '../hooks/useBlocks';
import { spacing } from '../theme/scales';

function BlockedAuthorRow({ author }: { author: BlockedAuthor }) {
  const unblock = useUnblockAuthor(author);
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon="person-outline" />
      <Column isFlexible>
        <AppText variant="strong">{author.authorName}</AppText>
      </Column>
      <Button
        label="Unblock"
        accessibleLabel={`Unblock ${author.authorName}`}
        variant="secondary"
        isLoading={unblock.isPending}
        onPress={unblock.mutate}
      />
    </Row>
  );
}

function BlockedAuthorList({ userId }: { userId: string }) {
  return (
    <Screen title="Blocked authors" isScrollable={false}>
      <QueryList
        query={useBlockedAuthors(userId)}
        renderItem={author => <BlockedAuthorRow key={author.id} author={author} />}
        emptyState={
          <EmptyState
            icon="happy"
            title="You haven’t blocked anyone"
            hint="To stop seeing someone’s reviews, open the options on one of them."
          />
        }
      />
    </Screen>
  );
}

export function BlockedAuthorsScreen() {
  return (
    <MemberGate title="Blocked authors" purpose="block authors">
      {member => <BlockedAuthorList userId={member.id} />}
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
