import { formatWineTitle } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { cacheWineSummary } from '../../hooks/useWines';
import { getDraftStore } from '../../stores/drafts';
import { spacing } from '../../theme/scales';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';

const MAX_LISTED_DRAFTS = 3;

/** Links to the latest tastings that were started and not saved. */
export function TastingDrafts({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const wines = useStore(getDraftStore(userId), state => state.drafts)
    .filter(({ kind, recordId }) => kind === 'tasting' && recordId === undefined)
    .flatMap(({ wine }) => wine ?? [])
    .slice(0, MAX_LISTED_DRAFTS);
  if (wines.length === 0) {
    return null;
  }
  return (
    <Column style={styles.drafts}>
      <MenuGroup>
        {wines.map(wine => (
          <MenuRow
            key={wine.id}
            icon="create-outline"
            label="Finish your draft"
            detail={formatWineTitle(wine)}
            onPress={() => {
              cacheWineSummary(wine);
              navigation.navigate('TastingForm', { wineId: wine.id });
            }}
          />
        ))}
      </MenuGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ drafts: { paddingVertical: spacing.sm } });
