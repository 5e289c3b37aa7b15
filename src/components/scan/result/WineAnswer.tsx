import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineSummary } from '@corklight/core/wine';
import upperFirst from 'lodash/upperFirst';
import { StyleSheet } from 'react-native';
import { usePalate } from '../../../hooks/usePalate';
import { useMember } from '../../../stores/account';
import { spacing } from '../../../theme/scales';
import { OwnRecordSummary } from '../../advice/OwnRecordSummary';
import { VerdictBanner } from '../../advice/VerdictBanner';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { FadeIn } from '../../common/FadeIn';
import { Icon } from '../../common/Icon';
import { Card, Column, Row } from '../../common/Layout';
import { Section } from '../../common/Section';
import { Touchable } from '../../common/Touchable';
import { Fact } from '../../styles/StyleFacts';
import { StyleWarning } from '../../styles/StyleWarning';
import { useOpenStyle } from '../../styles/useOpenStyle';
import { TasteBars } from '../../taste/TasteBars';
import { TasteTracks } from '../../taste/TasteTracks';
import { ESTIMATE_LABEL } from '../../wine_detail/WineOverview';

const DETAILS_DELAY_MS = 80;

/** The member's own record, then the verdict. */
export function WineVerdict({ wine }: { wine: WineSummary }) {
  return (
    <FadeIn style={styles.stack}>
      <OwnRecordSummary wineId={wine.id} />
      <VerdictBanner wine={wine} />
      <StyleWarning wineStyle={getWineStyle(wine)} />
    </FadeIn>
  );
}

/** What the wine is like: its style, pairings and tastes. */
export function WineDescription({
  wine,
  isTasteEstimated,
}: {
  wine: WineSummary;
  isTasteEstimated?: boolean;
}) {
  const tier = useMember()?.tier ?? 'beginner';
  const palate = usePalate();
  const openStyle = useOpenStyle();
  const style = getWineStyle(wine);
  return (
    <FadeIn delayMs={DETAILS_DELAY_MS} style={styles.sections}>
      <Card style={styles.card}>
        <Touchable
          label={`Its style: ${style.name}`}
          onPress={() => openStyle(style.id)}
          style={styles.link}
        >
          <Column isFlexible>
            <AppText variant="heading">{style.name}</AppText>
            {style.pronunciation !== null && (
              <AppText variant="small">Say “{style.pronunciation}”</AppText>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} color="hint" />
        </Touchable>
        <AppText variant="small" color="body">
          {style.description}
        </AppText>
        <Row isWrapping>
          {style.flavors.map(flavor => (
            <Badge key={flavor} label={upperFirst(flavor)} />
          ))}
        </Row>
        <Fact icon="restaurant-outline" label="Food pairings" text={style.pairings[tier]} />
        <Fact icon="thermometer-outline" label="Serving" text={style.serving} />
      </Card>
      <Section title="Taste" subtitle={isTasteEstimated ? ESTIMATE_LABEL : undefined}>
        {palate ? <TasteTracks wine={wine} reference={palate} /> : <TasteBars taste={wine} />}
      </Section>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  sections: { gap: spacing.xl },
  card: { paddingTop: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
