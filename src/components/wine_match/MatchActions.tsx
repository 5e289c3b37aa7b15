import type { SavedMatch } from '@corklight/core/savedMatch';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getDevice } from '../../device/deviceRegistry';
import { useSaveMatch } from '../../hooks/useSavedMatches';
import { ActionBar } from '../common/ActionBar';

interface MatchActionsProps {
  match: Omit<SavedMatch, 'id' | 'createdAt'>;
  vintage?: string;
}

export function MatchActions({ match, vintage }: MatchActionsProps) {
  const navigation = useNavigation();
  // One id for the result, so that a retry after a lost reply saves one match.
  const [matchId] = useState(() => getDevice().createUuid());
  const saveMatch = useSaveMatch();
  const formParams = { wineId: match.scannedWineId, vintage };
  return (
    <ActionBar
      actions={[
        {
          icon: saveMatch.isSuccess ? 'checkmark' : 'bookmark-outline',
          label: saveMatch.isSuccess ? 'Saved' : 'Save match',
          isPrimary: !saveMatch.isSuccess,
          isDisabled: saveMatch.isSuccess || saveMatch.isPending,
          onPress: () => saveMatch.mutate({ ...match, id: matchId }),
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
