import { normalizeBarcode } from '@corklight/core/barcode';
import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import { normalizeText } from '@corklight/core/text';
import type { WineType } from '@corklight/core/wine';
import memoize from 'lodash/memoize';
import { createWineRecord, type WineRecord } from '../merging/wineRecord';
import { parseDecimal } from '../../server_core/tables/parseDecimal';
import type { TableRow } from '../../server_core/tables/readTable';
import { completeCutName, measureStyleShare, parseProductName } from '../names/productName';
import { createSpellingRestorer } from '../names/spellingRestorer';
import { WinerySplitter, type Product, type SplitName } from '../names/winerySplitter';
import { readRows, RowError, type CatalogFormat, type ReaderContext } from './catalogFormat';
import { readAbvCell, parseCountry, parseDigits, parseRequiredText, parseRowId } from './cells';
import { refineType } from './refineType';

/** The first pattern that matches ITEM_CLASS_NAME gives the type. Fruit wines count as dessert. */
const CLASS_TYPES: Array<[RegExp, WineType]> = [
  [/sparkling|champagne|prosecco/i, 'sparkling'],
  [/fortified|\bport\b|sherry|madeira|vermouth|aperitif/i, 'fortified'],
  [/\bred\b/i, 'red'],
  [/\bwhite\b/i, 'white'],
  [/\bros[eé]/i, 'rose'],
];

/** The sweetness values that each code's sugar range spans. The index is the code. */
const SWEETNESS_RANGES: Array<[number, number]> = [
  [1, 1.4],
  [1.4, 2.1],
  [2.1, 2.6],
  [2.6, 3],
  [3, 3.3],
  [3.2, 3.5],
  [3.5, 3.7],
  [3.7, 5],
  [3.9, 5],
  [4.1, 5],
  [4.3, 5],
];

const VINEYARD_NAME = /^(LES|CLOS|VIGNA|VIGNETO|PREMIER CRU|GRAND CRU) /;
const CLASS_REGION = /\b(Champagne|Prosecco|Port|Sherry)\b/i;
const ASSORTMENT =
  /\b(GIFT (BOX|PACK|SET)|(MIXED|VERTICAL|COLLECTION) (CASE|PACK)|CAISSE|CALENDAR)\b/i;

/** Returns the name of the row's category if that is not wine. */
function findOtherCategory(row: TableRow): string | undefined {
  const category = row.getCell('itemcategoryname');
  if (!/^wine$/i.test(category)) {
    return category || 'no category';
  }
  return /^sake$/i.exec(row.getCell('itemsubcategoryname'))?.[0];
}

function readProduct(row: TableRow, knownText: string): Product {
  const listedName = parseRequiredText(row.getCell('productlongname'), 'name').toUpperCase();
  const className = row.getCell('itemclassname');
  return {
    ...parseProductName(completeCutName(listedName, knownText)),
    country: parseCountry(row.getCell('productcountryoriginname')),
    type: CLASS_TYPES.find(([pattern]) => pattern.test(className))?.[1] ?? 'dessert',
  };
}

/** Orders the parts as labels do: "Bicicleta Pinot Noir", but "Rioja Reserva". */
function orderNameParts({ cuvee, style }: SplitName): string[] {
  const styleTerms = findWineTerms(style);
  const isShelfLabel =
    styleTerms.countries.length > 0 &&
    styleTerms.grapes.length === 0 &&
    measureStyleShare(style) === 1;
  if ((cuvee && isShelfLabel) || ` ${cuvee} `.includes(` ${style} `)) {
    return [cuvee];
  }
  if (` ${style} `.includes(` ${cuvee} `)) {
    return [style];
  }
  const isStyleFirst =
    styleTerms.grapes.length === 0 &&
    styleTerms.regions.length > 0 &&
    (measureStyleShare(cuvee) === 1 || VINEYARD_NAME.test(cuvee));
  return (isStyleFirst ? [style, cuvee] : [cuvee, style]).filter(Boolean);
}

function createRowReader({ listRows, getKnownWines }: ReaderContext) {
  const knownWines = getKnownWines();
  const wineRows = listRows().filter(row => !findOtherCategory(row));
  const knownText = [
    ...wineRows.map(row => row.getCell('productlongname')),
    ...knownWines.map(wine => ` ${normalizeText(`${wine.wineryName} ${wine.name}`)} `),
  ]
    .join('\n')
    .toUpperCase();
  const getProduct = memoize(
    (row: TableRow) => readProduct(row, knownText),
    row => row.rowNumber,
  );
  const products = readRows(visitRow => wineRows.forEach(visitRow), getProduct).values;
  const splitter = new WinerySplitter(products, knownWines);
  const restoreSpelling = createSpellingRestorer(knownWines);

  return (row: TableRow): WineRecord => {
    const otherCategory = findOtherCategory(row);
    if (otherCategory) {
      throw new RowError(`Not a wine (${otherCategory})`);
    }
    // The list drops leading zeros. Padding keeps a short code from being read as UPC-E.
    const barcode = normalizeBarcode(
      parseDigits(row.getCell('productbaseupcno'), 'barcode').padStart(14, '0'),
    );
    if (!barcode && ASSORTMENT.test(row.getCell('productlongname'))) {
      throw new RowError('An assortment, not one wine');
    }
    const product = getProduct(row);
    const { country, vintage, isNonVintage } = product;
    const splitName = splitter.splitName(product);
    const wineryName = splitName.knownWinery ?? restoreSpelling(splitName.winery, country);
    const name =
      orderNameParts(splitName)
        .map(part => restoreSpelling(part, country))
        .join(' ') || wineryName;
    const facts = {
      wineryName,
      name,
      country,
      abv: readAbvCell(row.getCell('productalcoholpercent')),
    };
    const sweetnessRange = SWEETNESS_RANGES[parseDecimal(row.getCell('sweetnesscode')) ?? -1];
    const [classRegion = ''] = CLASS_REGION.exec(row.getCell('itemclassname')) ?? [];
    return createWineRecord({
      ...facts,
      region: estimateWine({
        ...facts,
        name: `${splitName.style} ${splitName.cuvee} ${classRegion}`,
        type: product.type,
      }).region,
      type:
        product.type === 'white'
          ? refineType('white', ['dessert', 'sparkling'], facts)
          : product.type,
      vintage,
      isNonVintage,
      barcodes: barcode ? [barcode] : [],
      tasteRanges: sweetnessRange ? { sweetness: sweetnessRange } : {},
      sources: ['bc'],
      rowKeys: [`bc:${parseRowId(row.getCell('productskuno'), 'SKU')}`],
    });
  };
}

export const BC_PRICE_LIST_FORMAT: CatalogFormat = {
  requiredColumnKeys: ['itemcategoryname', 'itemclassname', 'productskuno', 'productlongname'],
  createRowReader,
};
