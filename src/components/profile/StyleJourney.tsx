import {
  listTriedStyles,
  suggestNextStyles,
  type TriedStyle,
} from '@corklight/core/advice/styleJourney';
import { formatCount } from '@corklight/core/text';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useMemberModel } from '../../hooks/useVerdict';
import { StyleSuggestionList } from '../advice/StyleSuggestionList';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { StylePills } from '../styles/StylePills';

const MAX_PILL_COUNT = 20;
const NEXT_STYLE_COUNT = 2;

function TriedStylePills({ label, triedStyles }: { label: string; triedStyles: TriedStyle[] }) {
  return triedStyles.length === 0 ? null : (
    <Column gap="xs" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <StylePills wineStyles={triedStyles.slice(0, MAX_PILL_COUNT).map(({ style }) => style)} />
    </Column>
  );
}

/** The styles that the member has tried and liked, and the next ones to try. */
export function StyleJourney() {
  const model = useMemberModel();
  const triedStyles = useMemo(() => listTriedStyles(model), [model]);
  const suggestions = useMemo(() => suggestNextStyles(model, NEXT_STYLE_COUNT), [model]);
  const [likedStyles, otherStyles] = partition(triedStyles, 'isLiked');
  return (
    <Section
      title="Your styles"
      subtitle={
        triedStyles.length === 0
          ? 'Each wine that you rate adds its style here.'
          : `${formatCount(triedStyles.length, 'style')} tried, ${likedStyles.length} liked`
      }
    >
      <TriedStylePills label="Liked" triedStyles={likedStyles} />
      <TriedStylePills
        label={likedStyles.length > 0 ? 'Also tried' : 'Tried'}
        triedStyles={otherStyles}
      />
      {suggestions.length > 0 && (
        <Column>
          <AppText variant="label">Try next</AppText>
          <StyleSuggestionList suggestions={suggestions} />
        </Column>
      )}
    </Section>
  );
}
