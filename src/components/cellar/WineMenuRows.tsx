import { useNavigation } from '@react-navigation/native';
import type { RelinkTarget } from '../../navigation/params/cellarParams';
import { MenuRow } from '../common/MenuRow';

/** The menu rows that open the wine of a bottle or tasting, or replace it with another. */
export function WineMenuRows({ wineId, ...relinkTarget }: RelinkTarget & { wineId: string }) {
  const navigation = useNavigation();
  return (
    <>
      <MenuRow
        icon="information-circle-outline"
        label="About this wine"
        onPress={() => navigation.navigate('Wine', { wineId })}
      />
      <MenuRow
        icon="swap-horizontal"
        label="Change the wine"
        onPress={() => navigation.navigate('WinePicker', { relinkTarget })}
      />
    </>
  );
}
