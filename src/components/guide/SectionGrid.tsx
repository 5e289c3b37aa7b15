import {
  GUIDE_SECTIONS,
  listSectionArticles,
  type GuideSection,
} from '@corklight/core/guide/guide';
import { formatCount } from '@corklight/core/text';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { SECTION_ICONS } from './ArticleRow';

const MIN_TILE_WIDTH = 130;

export function SectionGrid({ onSelect }: { onSelect(section: GuideSection): void }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping gap="md" style={styles.grid}>
      {GUIDE_SECTIONS.map(section => {
        const countText = formatCount(listSectionArticles(section.id).length, 'article');
        return (
          <Touchable
            key={section.id}
            label={`${section.label}, ${countText}`}
            onPress={() => onSelect(section)}
            style={[surfaceStyles.card, styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <Icon name={SECTION_ICONS[section.id]} size={24} />
            <Column>
              <AppText variant="strong">{section.label}</AppText>
              <AppText variant="small">{countText}</AppText>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
