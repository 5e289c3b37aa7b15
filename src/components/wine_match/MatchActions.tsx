import type { SavedMatch } from '@corklight/core/savedMatch';
import { useNavigation } from '@react-navigation/native';
import { useSaveMatch } from '../../hooks/useSavedMatches';
import { ActionBar } from '../common/ActionBar';

interface MatchActionsProps {
  match: Omit<SavedMatch, 'id' | 'createdAt'>;
  /** True if this result was opened from the saved matches. */
  wasSaved: boolean;
  vintage?: string;
}

export function MatchActions({ match, wasSaved, vintage }: MatchActionsProps) {
  const navigation = useNavigation();
  const saveMatch = useSaveMatch();
  const isSaved = wasSaved || saveMatch.isSuccess;
  const formParams = { wineId: match.scannedWineId, vintage };
  return (
    <ActionBar
      actions={[
        {
          icon: isSaved ? 'checkmark' : 'bookmark-outline',
          label: isSaved ? 'Saved' : 'Save match',
          isPrimary: !isSaved,
          isDisabled: isSaved || saveMatch.isPending,
          onPress: () => saveMatch.mutate(match),
        },
        {
          icon: 'add-circle-outline',
          label: 'Add to cellar',
          onPress: () => navigation.navigate('BottleForm', formParams),
        },
        {
          icon: 'create-outline',
          label: 'Log tasting',
          onPress: () => navigation.navigate('TastingForm', formParams),
        },
      ]}
    />
  );
}
