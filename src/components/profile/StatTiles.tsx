import type { User } from '@corklight/core/account';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useJournalEntries } from '../../hooks/useCellar';
import { useFavoriteIds } from '../../hooks/useFavorites';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { RetryNote } from '../advice/RetryNote';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

/** Fits the longest label, or a four-digit count, at the default text size. */
const MIN_TILE_WIDTH = 62;

export function StatTiles({ member }: { member: User }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const journalQuery = useJournalEntries();
  const favoriteQuery = useFavoriteIds();
  const failedQuery = [journalQuery, favoriteQuery].find(query => query.error && !query.data);
  const tastingCount = journalQuery.data?.length;
  const favoriteCount = favoriteQuery.data?.length;
  const tiles = [
    { label: 'Journal', count: tastingCount, icon: 'book', color: 'body', route: 'Journal' },
    {
      label: 'Favorites',
      count: favoriteCount,
      icon: 'heart',
      color: 'errorText',
      route: 'Favorites',
    },
    {
      label: 'Tokens',
      count: member.tokenBalance,
      icon: 'sparkles',
      color: 'star',
      route: 'TokenHistory',
    },
  ] as const;

  function refetchCounts(): void {
    journalQuery.refetch();
    void favoriteQuery.refetch();
  }

  return (
    <>
      <Row isWrapping>
        {tiles.map(({ label, count, icon, color, route }) => (
          <Touchable
            key={label}
            label={count === undefined ? label : `${label}: ${count}`}
            onPress={() => navigation.navigate(route)}
            style={[surfaceStyles.card, styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <Icon name={icon} color={color} />
            <AppText variant={isNarrow ? 'heading' : 'title'}>
              {count?.toLocaleString('en-US') ?? '–'}
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </Touchable>
        ))}
      </Row>
      {failedQuery && <RetryNote error={failedQuery.error} onRetry={refetchCounts} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
});
