import { listSectionArticles, type GuideSection } from '@corklight/core/guide/guide';
import { searchGuide } from '@corklight/core/guide/searchGuide';
import { useMemo, useState } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { toLoadedQuery } from '../components/common/QueryView';
import { Screen, ScrollContent, Toolbar } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { ArticleRow } from '../components/guide/ArticleRow';
import { SectionGrid } from '../components/guide/SectionGrid';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export function GuideScreen() {
  const [text, setText] = useState('');
  const [section, setSection] = useState<GuideSection | null>(null);
  const searchText = useDebouncedValue(text.trim());
  const articles = useMemo(() => {
    if (searchText !== '') {
      return searchGuide(searchText).map(({ article }) => article);
    }
    return section && listSectionArticles(section.id);
  }, [searchText, section]);

  // A search covers the whole guide.
  function changeText(newText: string): void {
    setText(newText);
    setSection(null);
  }

  return (
    <Screen
      title={section?.label ?? 'Wine guide'}
      onBack={section ? () => setSection(null) : undefined}
      isScrollable={false}
    >
      <Toolbar>
        <SearchField label="Search the guide" value={text} onChangeText={changeText} />
      </Toolbar>
      {articles ? (
        <QueryList
          // A new search starts at the top of the list.
          key={searchText}
          query={toLoadedQuery(articles)}
          hasDividers
          renderItem={article => <ArticleRow article={article} hasIcon={!section} />}
          emptyState={
            <EmptyState
              scene="search"
              title="Nothing on that yet"
              hint="Try other words, such as “broken cork” or “how long does it keep”."
              actions={[{ label: 'Browse all topics', onPress: () => changeText('') }]}
            />
          }
        />
      ) : (
        <ScrollContent>
          <SectionGrid onSelect={setSection} />
        </ScrollContent>
      )}
    </Screen>
  );
}
