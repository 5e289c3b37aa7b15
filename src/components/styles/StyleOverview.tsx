import {
  listChildStyles,
  getStyle,
  requireStyle,
  type WineStyle,
} from '@corklight/core/knowledge/styles';
import type { Tier } from '@corklight/core/tiers';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useMember } from '../../stores/account';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Carousel } from '../common/Carousel';
import { DividedList } from '../common/Divider';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { TasteBars } from '../taste/TasteBars';
import { StyleFacts } from './StyleFacts';
import { StylePills } from './StylePills';
import { StyleRow } from './StyleRow';
import { StyleWarning } from './StyleWarning';

const PAIRING_OPTIONS: { tier: Tier; label: string }[] = [
  { tier: 'beginner', label: 'Everyday' },
  { tier: 'intermediate', label: 'Why it works' },
  { tier: 'expert', label: 'Classics' },
];

function StylePairings({ wineStyle }: { wineStyle: WineStyle }) {
  const memberTier = useMember()?.tier ?? 'beginner';
  const [selectedTier, setSelectedTier] = useState(memberTier);
  return (
    <Section title="Food pairings">
      <Column role="radiogroup" aria-label="Kind of pairing">
        <Carousel>
          {PAIRING_OPTIONS.map(({ tier, label }) => (
            <Pill
              key={tier}
              label={label}
              role="radio"
              isSelected={tier === selectedTier}
              onPress={() => setSelectedTier(tier)}
            />
          ))}
        </Carousel>
      </Column>
      <AppText>{wineStyle.pairings[selectedTier]}</AppText>
    </Section>
  );
}

export function StyleOverview({ wineStyle }: { wineStyle: WineStyle }) {
  const relatedStyles = compact([getStyle(wineStyle.parentId), ...listChildStyles(wineStyle.id)]);
  return (
    <Column gap="xl">
      <AppText>{wineStyle.description}</AppText>
      <StyleWarning wineStyle={wineStyle} />
      <Section title="Taste">
        <Row isWrapping>
          {wineStyle.flavors.map(flavor => (
            <Badge key={flavor} label={upperFirst(flavor)} />
          ))}
        </Row>
        <TasteBars taste={wineStyle.taste} />
      </Section>
      <StylePairings wineStyle={wineStyle} />
      <StyleFacts wineStyle={wineStyle} />
      <Section title="Try next">
        <DividedList>
          {wineStyle.nextStyleIds.map(styleId => (
            <StyleRow key={styleId} wineStyle={requireStyle(styleId)} />
          ))}
        </DividedList>
      </Section>
      <Section title="In the same family">
        <StylePills wineStyles={relatedStyles} />
      </Section>
    </Column>
  );
}
