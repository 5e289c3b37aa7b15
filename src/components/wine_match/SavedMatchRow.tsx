import { getMatchId, type SavedMatch } from '@corklight/core/savedMatch';
import { formatWineTitle, isPrivateWineId, type WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDeleteMatch } from '../../hooks/useSavedMatches';
import { confirmAction } from '../../stores/dialog';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MatchRing } from '../taste/MatchRing';

interface SavedMatchRowProps {
  match: SavedMatch;
  winesById: Partial<Record<string, WineSummary>>;
}

export function SavedMatchRow({ match, winesById }: SavedMatchRowProps) {
  const navigation = useNavigation();
  const deleteMatch = useDeleteMatch();

  function getWineTitle(wineId: string): string {
    const wine = winesById[wineId];
    const placeholder = isPrivateWineId(wineId) ? 'A deleted wine' : '…';
    return wine ? formatWineTitle(wine) : placeholder;
  }

  function openMatch(): void {
    const { favoriteWineId, scannedWineId, score } = match;
    const savedMatch = { pairId: getMatchId(match), score };
    navigation.navigate('WineMatch', { favoriteWineId, scannedWineId, savedMatch });
  }

  const title = getWineTitle(match.scannedWineId);
  const comparison = `Compared with ${match.favoriteWineId ? getWineTitle(match.favoriteWineId) : 'your palate'}`;

  async function confirmDeletion(): Promise<void> {
    if (
      await confirmAction({
        title: 'Delete this match?',
        message: title,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      deleteMatch.mutate(match);
    }
  }

  return (
    <Row>
      <Touchable
        label={`${title}, ${match.score}% match. ${comparison}`}
        onPress={openMatch}
        style={styles.link}
      >
        <MatchRing score={match.score} size="small" />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={4}>
            {title}
          </AppText>
          <AppText variant="small">{comparison}</AppText>
        </Column>
      </Touchable>
      <IconButton
        label={`Delete the match for ${title}`}
        icon="trash-outline"
        size={20}
        color="hint"
        onPress={confirmDeletion}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
