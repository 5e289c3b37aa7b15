/** A model-labelled article as it is written in `articles/`. */
export interface ArticleRow {
  /** Saved replies and links refer to it, so it never changes. */
  id: string;
  title: string;
  /** The first one answers the question. Together they have at most 100 words. */
  paragraphs: string[];
  /** The ways in which people ask for the article, separated by `|`. They are searched, never shown. */
  phrasings: string;
  /** Words that point to this article, also if it doesn't use them. */
  keywords: string;
}
