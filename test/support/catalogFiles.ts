import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

type Cells = Record<string, string | number>;

/** One valid row of each catalog format. */
const DEFAULT_ROWS = {
  csv: () => ({
    winery: 'Château Héron',
    name: 'Cuvée Été',
    type: 'red',
    country: 'France',
    region: '',
    grapes: '',
    abv: '13.5',
    vintage: '',
    barcodes: '',
    sweetness: '',
    acidity: '',
    tannin: '',
    body: '',
    tastingNotes: '',
    imageUrl: '',
    tier: '',
    priceUsd: '',
    flagship: '',
  }),
  xwines: (index: number) => ({
    WineID: 900_000 + index,
    WineName: 'Cuvée Été',
    Type: 'Red',
    Grapes: "['Merlot', 'Cabernet Franc']",
    ABV: '13.5',
    Body: 'Full-bodied',
    Country: 'France',
    RegionName: 'Pomerol',
    WineryName: 'Château Héron',
    Vintages: '[2020, 2019]',
  }),
  bc: (index: number) => ({
    ITEM_CATEGORY_NAME: 'Wine',
    ITEM_SUBCATEGORY_NAME: 'France Wine',
    ITEM_CLASS_NAME: 'France Red Wine',
    PRODUCT_COUNTRY_ORIGIN_NAME: 'FRANCE',
    PRODUCT_SKU_NO: 900_000 + index,
    PRODUCT_LONG_NAME: 'POMEROL - CHATEAU HERON 2019',
    PRODUCT_BASE_UPC_NO: '',
    PRODUCT_ALCOHOL_PERCENT: '13.5',
    SWEETNESS_CODE: 'NA',
  }),
  lwin: (index: number) => ({
    LWIN: 9_000_000 + index,
    STATUS: 'Live',
    DISPLAY_NAME: 'Chateau Heron, Pomerol',
    PRODUCER_TITLE: 'Chateau',
    PRODUCER_NAME: 'Heron',
    WINE: 'NA',
    COUNTRY: 'France',
    REGION: 'Bordeaux',
    SUB_REGION: 'Pomerol',
    SITE: 'NA',
    COLOUR: 'Red',
    TYPE: 'Wine',
    SUB_TYPE: 'Still',
  }),
};
type FormatName = keyof typeof DEFAULT_ROWS;

/** Set by nodeEnvironment.js. */
declare const temporaryDirectory: string;

/** Returns the header, then one row of `format` for each of `overrides`. */
export function buildCatalogTable(format: FormatName, overrides: Cells[] = [{}]): string[][] {
  const rows = overrides.map((cells, index) => ({ ...DEFAULT_ROWS[format](index), ...cells }));
  return [Object.keys(DEFAULT_ROWS[format](0)), ...rows.map(row => Object.values(row).map(String))];
}

/** Returns the path of a new file that is deleted after the tests have run. */
export function writeTemporaryFile(content: string | Buffer): string {
  const filePath = path.join(temporaryDirectory, `${randomUUID()}.csv`);
  writeFileSync(filePath, content);
  return filePath;
}

export function writeCatalogFile(format: FormatName, overrides?: Cells[]): string {
  return writeTemporaryFile(Papa.unparse(buildCatalogTable(format, overrides)));
}
