/** A trie over normalized tokens. `entries` are those whose phrase ends at this node. */
export interface PhraseIndex<Entry> {
  entries: Entry[];
  children: Map<string, PhraseIndex<Entry>>;
}

export interface PhraseMatch<Entry> {
  entries: Entry[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export function createPhraseIndex<Entry extends { tokens: string[] }>(
  entries: Entry[],
): PhraseIndex<Entry> {
  const root: PhraseIndex<Entry> = { entries: [], children: new Map() };
  for (const entry of entries) {
    let node = root;
    for (const token of entry.tokens) {
      const child = node.children.get(token) ?? { entries: [], children: new Map() };
      node.children.set(token, child);
      node = child;
    }
    node.entries.push(entry);
  }
  return root;
}

function findLongestPhrase<Entry>(index: PhraseIndex<Entry>, tokens: string[], startIndex: number) {
  let longestMatch: PhraseMatch<Entry> | null = null;
  let node = index.children.get(tokens[startIndex] ?? '');
  for (let endIndex = startIndex + 1; node; endIndex++) {
    if (node.entries.length > 0) {
      longestMatch = { entries: node.entries, startIndex, endIndex };
    }
    node = node.children.get(tokens[endIndex] ?? '');
  }
  return longestMatch;
}

/** Returns the leftmost-longest, non-overlapping phrases of `tokens`, in order. */
export function findPhrases<Entry>(index: PhraseIndex<Entry>, tokens: string[]) {
  const matches: PhraseMatch<Entry>[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const match = findLongestPhrase(index, tokens, startIndex);
    if (match) {
      matches.push(match);
    }
    startIndex = match?.endIndex ?? startIndex + 1;
  }
  return matches;
}
