import { tierSchema } from '@corklight/core/tiers';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { COLLECTION_TEXTS } from '../components/discover/collectionTexts';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { useDiscoverFeed } from '../hooks/useAdvice';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/scales';

export function TierCollectionScreen({ navigation, route }: ScreenProps<'TierCollection'>) {
  const tier = tierSchema.catch('beginner').parse(route.params.tier);
  const { title, subtitle } = COLLECTION_TEXTS[tier];
  const { data: feed, error, refetch } = useDiscoverFeed();
  const wines = feed?.collections.flatMap(collection =>
    collection.tier === tier ? collection.wines : [],
  );
  return (
    <Screen title={title} isScrollable={false}>
      <QueryList
        query={{ data: wines, error, refetch }}
        header={
          wines?.length ? (
            <AppText variant="small" style={styles.introduction}>
              {subtitle}. The wines that members at this level rate best come first.
            </AppText>
          ) : null
        }
        hasDividers
        renderItem={wine => <WineLinkRow wine={wine} />}
        emptyState={
          <EmptyState
            scene="reviews"
            title="Nothing here yet"
            hint="This collection fills up as members review wines."
            actions={[{ label: 'Browse all wines', onPress: () => navigation.navigate('Search') }]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.sm },
});
