import { formatCount } from '@corklight/core/text';
import { StyleSheet } from 'react-native';
import { RetryNote } from '../components/advice/RetryNote';
import { AppText } from '../components/common/AppText';
import { EmptyCard } from '../components/common/EmptyCard';
import { EmptyState } from '../components/common/EmptyState';
import { Column, Row } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { WineryMonogram } from '../components/wineries/WineryMonogram';
import { useCatalogSearch, useWinery } from '../hooks/useCatalog';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/scales';
import { joinDetails } from '../utils/joinDetails';

export function WineryScreen({ navigation, route }: ScreenProps<'Winery'>) {
  const { wineryId } = route.params;
  const wineryQuery = useWinery(wineryId);
  const wines = useCatalogSearch('', { wineryId });
  const isNarrow = useIsNarrowWindow();
  const winery = wineryQuery.data;
  if (!winery) {
    return (
      <Screen title="Winery">
        <QueryView query={wineryQuery}>
          {() => (
            <EmptyState
              scene="search"
              title="Winery not found"
              hint="It may have been removed, or the link is mistyped."
              actions={[
                { label: 'Browse wineries', onPress: () => navigation.replace('Wineries') },
              ]}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen title="Winery" isScrollable={false}>
      <QueryList
        query={wines}
        header={
          <Column gap="lg" style={styles.header}>
            <Row gap="lg">
              <WineryMonogram name={winery.name} size={isNarrow ? 'small' : 'large'} />
              <Column isFlexible>
                <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
                  {winery.name}
                </AppText>
                <AppText variant="small">{joinDetails(winery.region, winery.country)}</AppText>
              </Column>
            </Row>
            <AppText>{winery.description}</AppText>
            <AppText role="heading" variant="heading">
              {wines.totalCount ? formatCount(wines.totalCount, 'wine') : 'Wines'}
            </AppText>
          </Column>
        }
        hasDividers
        renderItem={wine => <WineLinkRow wine={wine} />}
        ErrorComponent={RetryNote}
        emptyState={
          <EmptyCard
            icon="wine"
            title="No wines yet"
            hint="The catalog has none from this winery."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
