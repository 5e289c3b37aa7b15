import { getArticle, listNextArticles, type Article } from '@corklight/core/guide/guide';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { IconTile } from '../components/common/IconTile';
import { Column, Row } from '../components/common/Layout';
import { MenuGroup, MenuRow } from '../components/common/MenuRow';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { SECTION_ICONS } from '../components/guide/ArticleRow';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Wine guide';

function ArticleText({ article: { section, title, paragraphs } }: { article: Article }) {
  return (
    <Column gap="lg">
      <Row gap="md">
        <IconTile icon={SECTION_ICONS[section.id]} />
        <AppText variant="label" color="secondary">
          {section.label}
        </AppText>
      </Row>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} selectable color={index === 0 ? 'heading' : 'body'}>
          {paragraph}
        </AppText>
      ))}
      {section.id === 'health' && (
        <AppText variant="small">This is general information, not medical advice.</AppText>
      )}
    </Column>
  );
}

export function GuideArticleScreen({ route, navigation }: ScreenProps<'GuideArticle'>) {
  const article = getArticle(route.params.articleId);
  if (!article) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          scene="search"
          title="Article not found"
          hint="The link may be mistyped, or need a newer version of the app."
          actions={[{ label: 'Browse the guide', onPress: () => navigation.replace('Guide') }]}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      <ArticleText article={article} />
      <Section title="Read next">
        <MenuGroup>
          {listNextArticles(article).map(({ id, title }) => (
            <MenuRow
              key={id}
              label={title}
              onPress={() => navigation.push('GuideArticle', { articleId: id })}
            />
          ))}
        </MenuGroup>
      </Section>
    </Screen>
  );
}
