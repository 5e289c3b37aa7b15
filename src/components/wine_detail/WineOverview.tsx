import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { Wine } from '@corklight/core/wine';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useRequireMember } from '../../hooks/useRequireMember';
import type { ScreenProps } from '../../navigation/routes';
import { useMember } from '../../stores/account';
import { showMessage } from '../../stores/dialog';
import { AppText } from '../common/AppText';
import { Carousel } from '../common/Carousel';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { StyleRow } from '../styles/StyleRow';
import { StyleWarning } from '../styles/StyleWarning';
import { TasteBars } from '../taste/TasteBars';
import { PriceCard } from './PriceCard';
import { SimilarWines } from './SimilarWines';
import { SOURCE_CREDITS } from './sourceCredits';
import { WineFacts } from './WineFacts';

export const ESTIMATE_LABEL = 'Typical for this style';

function GlossaryPills({ text }: { text: string }) {
  const entries = findGlossaryEntries(text);
  return entries.length === 0 ? null : (
    <Section title="Wine words, explained">
      <Carousel>
        {entries.map(({ term, explanation }) => (
          <Pill
            key={term}
            label={term}
            icon="help-circle-outline"
            onPress={() => showMessage(term, explanation)}
          />
        ))}
      </Carousel>
    </Section>
  );
}

function WineLinks() {
  const { wineId, vintage } = useRoute<ScreenProps<'Wine'>['route']>().params;
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const openChat = () =>
    navigation.navigate('Tabs', { screen: 'Sommelier', params: { wineId } }, { pop: true });
  const openMatch = () => navigation.navigate('WineMatch', { scannedWineId: wineId, vintage });
  return (
    <MenuGroup>
      <MenuRow
        icon="chatbubbles-outline"
        label="Ask about this wine"
        onPress={() => requireMember('ask the sommelier', openChat)}
      />
      <MenuRow
        icon="git-compare-outline"
        label="Compare with a favorite"
        onPress={() => requireMember('use Wine Match', openMatch)}
      />
    </MenuGroup>
  );
}

export function WineOverview({ wine }: { wine: Wine }) {
  const tier = useMember()?.tier ?? 'beginner';
  const style = getWineStyle(wine);
  const pairing = style.pairings[tier];
  return (
    <Column gap="xl">
      <Section title="Tasting notes" subtitle={wine.areNotesEstimated ? ESTIMATE_LABEL : undefined}>
        <AppText>{wine.tastingNotes}</AppText>
      </Section>
      <StyleWarning wineStyle={style} />
      <Section title="Taste" subtitle={wine.isTasteEstimated ? ESTIMATE_LABEL : undefined}>
        <TasteBars taste={wine} />
      </Section>
      <Section title="Food pairings">
        <AppText>{pairing}</AppText>
      </Section>
      <PriceCard wine={wine} />
      <Section title="Its style">
        <StyleRow wineStyle={style} />
      </Section>
      <WineFacts wine={wine} />
      <GlossaryPills text={[wine.name, wine.tastingNotes, pairing].join('. ')} />
      <WineLinks />
      <SimilarWines wine={wine} />
      <Column gap="xs">
        {wine.sources.map(source => (
          <AppText key={source} variant="caption">
            Source: {SOURCE_CREDITS[source]}
          </AppText>
        ))}
      </Column>
    </Column>
  );
}
