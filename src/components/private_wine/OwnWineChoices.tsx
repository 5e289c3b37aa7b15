import { filterByText, getWineSearchText } from '@corklight/core/cellar/textFilter';
import { listOwnWines } from '@corklight/core/cellar/wineLookup';
import type { WineSummary } from '@corklight/core/wine';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useCellarContents } from '../../hooks/useCellar';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { DividedList } from '../common/Divider';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { WineRow } from '../wine/WineRow';

const MAX_RECENT_WINES = 3;
const MAX_MATCHING_WINES = 10;

interface OwnWineChoicesProps {
  searchText: string;
  onSelect(wine: WineSummary): void;
  onCreate(): void;
}

/** The choices that need no connection: a new private wine, and the member's own wines. */
export function OwnWineChoices({ searchText, onSelect, onCreate }: OwnWineChoicesProps) {
  const contents = useCellarContents();
  const isNarrow = useIsNarrowWindow();
  const wines = useMemo(
    () =>
      filterByText(listOwnWines(contents), searchText, getWineSearchText).slice(
        0,
        searchText ? MAX_MATCHING_WINES : MAX_RECENT_WINES,
      ),
    [contents, searchText],
  );
  return (
    <Column gap="lg" style={styles.choices}>
      <MenuGroup>
        <MenuRow
          icon="add-circle-outline"
          label="Add a wine yourself"
          detail={isNarrow ? undefined : 'For one that isn’t in the catalog'}
          onPress={onCreate}
        />
      </MenuGroup>
      {wines.length > 0 && (
        <Column>
          <AppText role="heading" variant="heading">
            Your wines
          </AppText>
          <DividedList>
            {wines.map(wine => (
              <WineRow key={wine.id} wine={wine} onPress={() => onSelect(wine)} />
            ))}
          </DividedList>
        </Column>
      )}
      <AppText role="heading" variant="heading">
        From the catalog
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ choices: { paddingTop: spacing.xs } });
