import type { Tier } from '@corklight/core/tiers';
import type { WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { Carousel } from '../common/Carousel';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';
import { EmptyState } from '../common/EmptyState';
import { TILE_SIZES, WineTile } from './WineTile';

const VISIBLE_PICK_COUNT = 8;

const COLLECTION_TEXT: Record<Tier, { title: string; subtitle: string }> = {
  beginner: { title: 'For beginners', subtitle: 'Easy to like from the first sip' },
  intermediate: {
    title: 'For intermediates',
    subtitle: 'The next step, once you know your basics',
  },
  expert: { title: 'For experts', subtitle: 'Classics that reward your attention' },
};

interface DiscoverFeedProps {
  picks: WineSummary[];
  collections: { tier: Tier; wines: WineSummary[] }[];
}

export function DiscoverFeed({ picks, collections }: DiscoverFeedProps) {
  const navigation = useNavigation();
  const filledCollections = collections.filter(collection => collection.wines.length > 0);
  if (picks.length === 0 && filledCollections.length === 0) {
    return (
      <EmptyState
        icon="albums"
        title="No collections yet"
        hint="They fill up as members review wines. Try a search in the meantime."
      />
    );
  }
  return (
    <>
      {picks.length > 0 && (
        <Section
          title="Picks for you"
          subtitle="Closest to your palate"
          action={
            <Button
              label="See all"
              accessibleLabel="See all picks"
              variant="plain"
              onPress={() => navigation.navigate('Picks')}
            />
          }
        >
          <Carousel gap="md">
            {picks.slice(0, VISIBLE_PICK_COUNT).map(wine => (
              <WineTile key={wine.id} wine={wine} variant="pick" />
            ))}
          </Carousel>
        </Section>
      )}
      {filledCollections.map(({ tier, wines }) => (
        <Section key={tier} {...COLLECTION_TEXT[tier]}>
          <Carousel gap="md">
            {wines.map(wine => (
              <WineTile key={wine.id} wine={wine} />
            ))}
          </Carousel>
        </Section>
      ))}
    </>
  );
}

export function DiscoverFeedSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock width={180} height={24} />
      <Row gap="md">
        <SkeletonBlock width={TILE_SIZES.pick.width} height={240} />
        <SkeletonBlock width={TILE_SIZES.pick.width} height={240} />
        <SkeletonBlock width={TILE_SIZES.pick.width} height={240} />
      </Row>
    </SkeletonGroup>
  );
}
