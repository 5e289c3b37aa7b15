import {
  GUIDE_SECTIONS,
  listSectionArticles,
  type GuideSection,
} from '@corklight/core/guide/guide';
import { formatCount } from '@corklight/core/text';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { SECTION_ICONS } from './ArticleRow';

export function SectionGrid({ onSelect }: { onSelect(section: GuideSection): void }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row isWrapping gap="md" style={styles.grid}>
      {GUIDE_SECTIONS.map(section => {
        const countText = formatCount(listSectionArticles(section.id).length, 'article');
        return (
          <Touchable
            key={section.id}
            label={`${section.label}, ${countText}`}
            onPress={() => onSelect(section)}
            style={[surfaceStyles.card, styles.tile, isNarrow && styles.row]}
          >
            <Icon name={SECTION_ICONS[section.id]} size={24} />
            <Column isFlexible={isNarrow}>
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
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, padding: spacing.lg },
  row: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
