import type { Vintage } from '@corklight/core/vintage';
import type { MatchableWine } from '../matching/wineIndex';

/** What the label itself says, as a prefill for a private wine. Unread text fields are empty. */
export interface LabelReading extends Vintage {
  /** The label's legible lines from top to bottom, separated by newlines. */
  text: string;
  wineryName: string;
  name: string;
  abv: number | null;
}

export interface LabelRecognition<Wine> {
  /** Up to three wines, best first. */
  candidates: Wine[];
  /** True if the first candidate is a sure match and not a guess. */
  isConfident: boolean;
  reading: LabelReading;
}

export interface LabelRecognitionService {
  /**
   * Finds the photographed bottle among `wines`. Pass the same array while the catalog is unchanged.
   * Rejects with an `invalid-argument` AppError if `image` is too large, corrupt, blank or no photo.
   */
  recognizeLabel<Wine extends MatchableWine>(
    image: Buffer,
    wines: readonly Wine[],
  ): Promise<LabelRecognition<Wine>>;
}
