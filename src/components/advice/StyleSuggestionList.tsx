import type { StyleSuggestion } from '@corklight/core/advice/styleJourney';
import { getStyleNoun } from '@corklight/core/advice/wineTraits';
import { Column } from '../common/Layout';
import { StyleRow } from '../styles/StyleRow';

export function StyleSuggestionList({ suggestions }: { suggestions: StyleSuggestion[] }) {
  return (
    <Column>
      {suggestions.map(({ style, fromStyle }) => (
        <StyleRow
          key={style.id}
          wineStyle={style}
          detail={fromStyle ? `Because you like ${getStyleNoun(fromStyle)}` : undefined}
        />
      ))}
    </Column>
  );
}
