import { readFile } from 'node:fs/promises';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { getStyle } from '@corklight/core/knowledge/styles';
import { getWineMatcher } from '../../functions/src/matching/wineMatcher';
import { loadModels } from '../../functions/src/ocr/models';
import { createOcrLabelRecognitionService } from '../../functions/src/bottle_scans/ocrLabelRecognition';
import type { CreateInspector } from './inspector';

export const createInspector: CreateInspector = async loadWines => {
  const [wines] = await Promise.all([loadWines(), loadModels()]);
  // Builds the catalog's indexes, which a running function keeps between photos.
  getWineMatcher(wines).decodeLine([]);
  const service = createOcrLabelRecognitionService();

  return async photoPath => {
    const { candidates, isConfident, reading, nonWineProduct } = await service.recognizeLabel(
      await readFile(photoPath),
      wines,
    );
    const readingStyle = getStyle(reading.styleId);
    // An unsure candidate is often a sibling, so it counts only if the label gives no more than a type.
    const isCandidateStyle = isConfident || (candidates.length > 0 && !readingStyle?.parentId);
    const style = isCandidateStyle ? getWineStyle(candidates[0]) : readingStyle;
    return [
      {
        confident: isConfident,
        candidates: candidates.map(({ wineryName, name }) => ({ winery: wineryName, name })),
        style: style && { name: style.name, type: style.type },
        vintage: reading.vintage,
        nonWineProduct,
        reading,
      },
    ];
  };
};
