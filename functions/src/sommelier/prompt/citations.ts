import type { LinkedWine, PageLink } from '@corklight/core/sommelier/chat';

const LINK_PREFIXES: Record<PageLink['kind'], string> = { article: 'a', style: 's' };

/**
 * What one prompt offers for citing. Short ids such as `w1` cost fewer tokens than catalog ids, and
 * a small model copies them more reliably.
 */
export class Citations {
  readonly wines = new Map<string, LinkedWine>();
  readonly links = new Map<string, PageLink>();

  findWineCitation(wineId: string): string | undefined {
    return [...this.wines].find(([, wine]) => wine.id === wineId)?.[0];
  }

  /** Offers `wine` and returns its id, which is the same for each call. */
  citeWine(wine: LinkedWine): string {
    const citationId = this.findWineCitation(wine.id) ?? `w${this.wines.size + 1}`;
    this.wines.set(citationId, wine);
    return citationId;
  }

  citeLink(link: PageLink): string {
    const number = [...this.links.values()].filter(({ kind }) => kind === link.kind).length + 1;
    const citationId = `${LINK_PREFIXES[link.kind]}${number}`;
    this.links.set(citationId, link);
    return citationId;
  }
}
