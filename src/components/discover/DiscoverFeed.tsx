import type { DiscoverFeed as Feed } from '@corklight/core/advice/contracts';
import { omitTriedStretch } from '@corklight/core/advice/recommendWines';
import { suggestNextStyles } from '@corklight/core/advice/styleJourney';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useMemo, type ReactNode } from 'react';
import { useMemberModel } from '../../hooks/useVerdict';
import { useMember } from '../../stores/account';
import { AdvisedWineCard } from '../advice/AdvisedWineCard';
import { SeeAllButton } from '../advice/SeeAllButton';
import { StyleSuggestionList } from '../advice/StyleSuggestionList';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';
import { COLLECTION_TEXTS } from './collectionTexts';
import { WineRail } from './WineRail';
import { TILE_WIDTHS } from './WineTile';

const VISIBLE_COLLECTION_WINE_COUNT = 6;
const SUGGESTED_STYLE_COUNT = 3;

function CollectionRail({ tier, wines }: Feed['collections'][number]) {
  const navigation = useNavigation();
  const { title, subtitle } = COLLECTION_TEXTS[tier];
  return (
    <Section
      title={title}
      subtitle={subtitle}
      action={
        <SeeAllButton
          subject={`wines ${title.toLowerCase()}`}
          onPress={() => navigation.navigate('TierCollection', { tier })}
        />
      }
    >
      <WineRail wines={wines.slice(0, VISIBLE_COLLECTION_WINE_COUNT)} />
    </Section>
  );
}

/** Its styles are chosen on the device, so it shows offline too. */
export function StylesToTry({ stretch = null }: { stretch?: Feed['stretch'] }) {
  const navigation = useNavigation();
  const model = useMemberModel();
  const suggestions = useMemo(() => suggestNextStyles(model, SUGGESTED_STYLE_COUNT), [model]);
  const newStretch = useMemo(() => omitTriedStretch(model, stretch), [model, stretch]);
  if (suggestions.length === 0 && !newStretch) {
    return null;
  }
  return (
    <Section
      title="Styles to try"
      action={<SeeAllButton subject="styles" onPress={() => navigation.navigate('Styles')} />}
    >
      <StyleSuggestionList suggestions={suggestions} />
      {newStretch && <AdvisedWineCard wine={newStretch.wine} reason={newStretch.reason} />}
    </Section>
  );
}

interface DiscoverFeedProps {
  feed: Feed;
  /** Takes the place of the picks while they are loading or unavailable. */
  picksPlaceholder: ReactNode;
}

export function DiscoverFeed({ feed, picksPlaceholder }: DiscoverFeedProps) {
  const navigation = useNavigation();
  const { budgetUsd } = useMemberModel();
  const memberTier = useMember()?.tier ?? 'beginner';
  const [ownCollections, otherCollections] = partition(
    feed.collections.filter(collection => collection.wines.length > 0),
    collection => collection.tier === memberTier,
  );
  return (
    <>
      {feed.picks.length > 0 ? (
        <Section
          title="Picks for you"
          subtitle={
            budgetUsd === null
              ? 'Closest to your taste first'
              : `For your taste, up to $${budgetUsd}`
          }
          action={<SeeAllButton subject="picks" onPress={() => navigation.navigate('Picks')} />}
        >
          <WineRail wines={feed.picks} variant="pick" />
        </Section>
      ) : (
        picksPlaceholder
      )}
      {ownCollections.map(collection => (
        <CollectionRail key={collection.tier} {...collection} />
      ))}
      {feed.loveRails.map(({ title, wines }) => (
        <Section key={wines[0]?.id} title={title}>
          <WineRail wines={wines} variant="wide" />
        </Section>
      ))}
      <StylesToTry stretch={feed.stretch} />
      {otherCollections.map(collection => (
        <CollectionRail key={collection.tier} {...collection} />
      ))}
    </>
  );
}

export function RailSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock width={180} height={24} />
      <Row gap="md">
        <SkeletonBlock width={TILE_WIDTHS.pick} height={280} />
        <SkeletonBlock width={TILE_WIDTHS.pick} height={280} />
        <SkeletonBlock width={TILE_WIDTHS.pick} height={280} />
      </Row>
    </SkeletonGroup>
  );
}
