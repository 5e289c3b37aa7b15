import type { CatalogSource } from '@corklight/core/wine';

export const SOURCE_CREDITS: Record<CatalogSource, string> = {
  starter: 'Corklight starter catalog (model-labelled).',
  csv: 'Corklight catalog.',
  xwines: 'X-Wines (CC0), by de Azambuja, Morais and Filipe, Big Data Cogn. Comput. 2023, 7, 20.',
  bc: 'BC Liquor Distribution Branch, under the Open Government Licence – British Columbia.',
  lwin: 'LWIN database by Liv-ex (CC BY 4.0), adapted.',
};
