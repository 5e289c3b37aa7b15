import { createStyleWine } from '@corklight/core/advice/adviceWine';
import { getStyle, type WineStyle } from '@corklight/core/knowledge/styles';
import { formatCount } from '@corklight/core/text';
import type { WineSummary } from '@corklight/core/wine';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RetryNote } from '../components/advice/RetryNote';
import { VerdictBanner } from '../components/advice/VerdictBanner';
import { EmptyCard } from '../components/common/EmptyCard';
import { EmptyState } from '../components/common/EmptyState';
import { Column } from '../components/common/Layout';
import { QueryList } from '../components/common/QueryList';
import { toLoadedQuery } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StyleHeadline } from '../components/styles/StyleHeadline';
import { StyleOverview } from '../components/styles/StyleOverview';
import { WineLinkRow } from '../components/wine/WineLinkRow';
import { useCatalogSearch } from '../hooks/useCatalog';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/scales';

const NO_WINES_QUERY = toLoadedQuery<WineSummary[]>([]);

function StylePage({ wineStyle }: { wineStyle: WineStyle }) {
  const [tab, setTab] = useState<'about' | 'wines'>('about');
  const typicalWine = useMemo(() => createStyleWine(wineStyle), [wineStyle]);
  const winesQuery = useCatalogSearch('', { styleId: wineStyle.id });
  const winesLabel = winesQuery.totalCount ? formatCount(winesQuery.totalCount, 'wine') : 'Wines';
  const emptyState = (
    <EmptyCard
      scene="search"
      title="None in the catalog yet"
      hint={`Ask for ${wineStyle.name} in a shop, and scan any bottle that you find.`}
    />
  );
  return (
    <QueryList
      query={tab === 'wines' ? winesQuery : NO_WINES_QUERY}
      header={
        <Column gap="lg" style={styles.header}>
          <StyleHeadline wineStyle={wineStyle} />
          <VerdictBanner wine={typicalWine} />
          <SegmentedControl
            options={[
              { value: 'about', label: 'About' },
              { value: 'wines', label: winesLabel },
            ]}
            value={tab}
            onChange={setTab}
          />
          {tab === 'about' && <StyleOverview wineStyle={wineStyle} />}
        </Column>
      }
      hasDividers
      renderItem={wine => <WineLinkRow wine={wine} />}
      ErrorComponent={RetryNote}
      emptyState={tab === 'wines' ? emptyState : null}
    />
  );
}

export function StyleScreen({ route, navigation }: ScreenProps<'Style'>) {
  const wineStyle = getStyle(route.params.styleId);
  return (
    <Screen title="Wine style" isScrollable={!wineStyle}>
      {wineStyle ? (
        <StylePage key={wineStyle.id} wineStyle={wineStyle} />
      ) : (
        <EmptyState
          scene="search"
          title="Style not found"
          hint="The link may be mistyped, or need a newer version of the app."
          actions={[{ label: 'Browse wine styles', onPress: () => navigation.replace('Styles') }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
