import { isPrivateWineId } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { useRequireMember } from '../../hooks/useRequireMember';
import { ActionBar, type BarAction } from '../common/ActionBar';

export function WineActions({ wineId, vintage }: { wineId: string; vintage?: string }) {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const actions: BarAction[] = [
    {
      icon: 'add-circle-outline',
      label: 'Add to cellar',
      onPress: () =>
        requireMember('keep a cellar', () =>
          navigation.navigate('BottleForm', { wineId, vintage }),
        ),
    },
    {
      icon: 'create-outline',
      label: 'Log tasting',
      isPrimary: true,
      onPress: () =>
        requireMember('log tastings', () =>
          navigation.navigate('TastingForm', { wineId, vintage }),
        ),
    },
  ];
  if (!isPrivateWineId(wineId)) {
    actions.push({
      icon: 'star-outline',
      label: 'Review',
      onPress: () =>
        requireMember('write reviews', () => navigation.navigate('ReviewForm', { wineId })),
    });
  }
  return <ActionBar actions={actions} />;
}
