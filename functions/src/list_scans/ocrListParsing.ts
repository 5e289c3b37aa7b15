import type { ListParsingService } from '../services/listParsing';

/** Reads lists with the OCR engine in this process. sharp and the models load on first use. */
export function createOcrListParsingService(): ListParsingService {
  return {
    async parseList(images, wines, onProgress) {
      const { readWineList } = await import('./reader/readWineList');
      return readWineList(images, wines, onProgress);
    },
  };
}
