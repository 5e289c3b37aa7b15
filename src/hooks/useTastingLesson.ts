import { writeLesson, type Lesson } from '@corklight/core/advice/lesson';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineSummary } from '@corklight/core/wine';
import { useMemo } from 'react';
import { useJournalEntries } from './useCellar';

/** The fact about its style that ends a tasting of `wine`. A new tasting has no `loggedAt`. */
export function useTastingLesson(wine: WineSummary, loggedAt = Infinity): Lesson {
  const entries = useJournalEntries().data;
  return useMemo(() => {
    const styleId = getWineStyle(wine).id;
    const earlierEntries = (entries ?? []).filter(
      entry => entry.tasting.createdAt < loggedAt && getWineStyle(entry.wine).id === styleId,
    );
    return writeLesson(wine, earlierEntries.length);
  }, [entries, wine, loggedAt]);
}
