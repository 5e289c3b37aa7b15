import type { User } from '@corklight/core/account';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useJournalEntries } from '../../hooks/useCellar';
import { useFavoriteIds } from '../../hooks/useFavorites';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export function StatTiles({ member }: { member: User }) {
  const navigation = useNavigation();
  const tastingCount = useJournalEntries().data?.length;
  const favoriteCount = useFavoriteIds().data?.length;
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
  return (
    <Row isWrapping>
      {tiles.map(({ label, count, icon, color, route }) => (
        <Touchable
          key={label}
          label={count === undefined ? label : `${label}: ${count}`}
          onPress={() => navigation.navigate(route)}
          style={[surfaceStyles.card, styles.tile]}
        >
          <Icon name={icon} color={color} />
          <AppText variant="title">{count?.toLocaleString('en-US') ?? '–'}</AppText>
          <AppText variant="small">{label}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
