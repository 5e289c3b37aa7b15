import type { StyleSuggestion } from '@corklight/core/advice/styleJourney';
import { getStyleNoun } from '@corklight/core/advice/wineTraits';
import { DividedList } from '../common/Divider';
import { StyleRow } from '../styles/StyleRow';

export function StyleSuggestionList({ suggestions }: { suggestions: StyleSuggestion[] }) {
  return (
    <DividedList>
      {suggestions.map(({ style, fromStyle }) => (
        <StyleRow
          key={style.id}
          wineStyle={style}
          detail={fromStyle ? `Because you like ${getStyleNoun(fromStyle)}` : undefined}
        />
      ))}
    </DividedList>
  );
}
