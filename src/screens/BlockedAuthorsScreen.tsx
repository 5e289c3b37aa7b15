import type { BlockedAuthor } from '@corklight/core/reviews';
import { MemberGate } from '../components/account/MemberGate';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { SkeletonCards } from '../components/common/Skeleton';
import { MemberRow } from '../components/moderation/MemberRow';
import { useBlockedAuthors, useUnblockAuthor } from '../hooks/useBlocks';

function BlockedAuthorRow({ author }: { author: BlockedAuthor }) {
  return (
    <MemberRow name={author.authorName} actionLabel="Unblock" mutation={useUnblockAuthor(author)} />
  );
}

function BlockedAuthorList({ userId }: { userId: string }) {
  const query = useBlockedAuthors(userId);
  return (
    <Screen title="Blocked authors" isScrollable={false}>
      <QueryList
        query={query}
        skeleton={<SkeletonCards isCompact />}
        header={
          query.data?.length ? (
            <AppText variant="small">You don’t see their reviews. They aren’t told.</AppText>
          ) : null
        }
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
