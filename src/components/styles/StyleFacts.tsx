import { formatPriceBand } from '@corklight/core/advice/price';
import { describeKeeping } from '@corklight/core/knowledge/describeKeeping';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';

export function Fact({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  return (
    <Row gap="md" style={styles.fact}>
      <Icon name={icon} color="secondary" />
      <Column isFlexible>
        <AppText variant="label">{label}</AppText>
        <AppText variant="small" color="body">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

export function StyleFacts({ wineStyle }: { wineStyle: WineStyle }) {
  const { typicalPriceUsd, grapes, serving } = wineStyle;
  return (
    <Card gap="lg">
      <Fact
        icon="pricetag-outline"
        label="Usual price"
        text={`${formatPriceBand(typicalPriceUsd)} for a full bottle in a US shop, as an estimate.`}
      />
      <Fact icon="thermometer-outline" label="Serving" text={serving} />
      <Fact icon="hourglass-outline" label="Keeping" text={describeKeeping(wineStyle)} />
      {grapes.length > 0 && (
        <Fact
          icon="leaf-outline"
          label={grapes.length === 1 ? 'Main grape' : 'Usual grapes'}
          text={grapes.join(', ')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
});
