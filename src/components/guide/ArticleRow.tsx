import type { Article, GuideSectionId } from '@corklight/core/guide/guide';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export const SECTION_ICONS: Record<GuideSectionId, IconName> = {
  basics: 'sparkles-outline',
  tasting: 'wine-outline',
  opening: 'lock-open-outline',
  serving: 'thermometer-outline',
  storing: 'time-outline',
  faults: 'alert-circle-outline',
  restaurants: 'restaurant-outline',
  buying: 'basket-outline',
  occasions: 'gift-outline',
  labels: 'pricetag-outline',
  kinds: 'color-palette-outline',
  food: 'pizza-outline',
  health: 'leaf-outline',
};

interface ArticleRowProps {
  article: Article;
  /** Replaces the start of the article's text. */
  detail?: string;
  /** Pass false among the articles of one section, which all have the same icon. */
  hasIcon?: boolean;
}

export function ArticleRow({
  article,
  detail = article.paragraphs[0],
  hasIcon = true,
}: ArticleRowProps) {
  const navigation = useNavigation();
  const openArticle = () =>
    navigation.dispatch(StackActions.push('GuideArticle', { articleId: article.id }));
  return (
    <Touchable label={`${article.title}, guide article`} onPress={openArticle}>
      <Row gap="md" style={styles.row}>
        {hasIcon && <IconTile icon={SECTION_ICONS[article.section.id]} />}
        <Column isFlexible>
          <AppText variant="strong">{article.title}</AppText>
          <AppText variant="small" numberOfLines={2}>
            {detail}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="hint" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
