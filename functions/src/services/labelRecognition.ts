import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import type { NonWineProduct } from '@corklight/core/bottle_scans/nonWineProducts';
import type { MatchableWine } from '../matching/wineIndex';

export interface LabelRecognition<Wine> {
  /** Up to three wines that could be this bottle, best first. */
  candidates: Wine[];
  /** True if the first candidate is a sure match and not a guess. */
  isConfident: boolean;
  reading: LabelReading;
  /** What the bottle holds, if its label says that this is not wine. */
  nonWineProduct: NonWineProduct | null;
}

export interface LabelRecognitionService {
  /**
   * Finds the photographed bottle among `wines`. Pass the same array while the catalog is unchanged.
   * Given a promise, it reads the photo while the wines load.
   * Rejects with an `invalid-argument` AppError if `image` is too large, corrupt, blank or no photo.
   */
  recognizeLabel<Wine extends MatchableWine>(
    image: Buffer,
    wines: readonly Wine[] | Promise<readonly Wine[]>,
  ): Promise<LabelRecognition<Wine>>;
}
