import { renderWineList } from './renderWineList';

export const UNKNOWN_WINE_COUNT = 2;

/** Draws a list of 12 wines. All but the last of each section are in the starter catalog. */
export function renderRestaurantList(): Promise<Buffer> {
  return renderWineList([
    {
      heading: 'White wines',
      priceTitles: ['Glass', 'Bottle'],
      items: [
        { name: 'Kim Crawford Sauvignon Blanc, Marlborough', prices: ['12.50', '42'] },
        { name: 'Cloudy Bay Sauvignon Blanc 2022', prices: ['', '68'] },
        { name: 'Ecco Domani Pinot Grigio, Italy', prices: ['9', '34'] },
        { name: 'Rombauer Chardonnay, Carneros', prices: ['', '79'] },
        { name: 'Martin Codax Albarino, Rias Baixas', prices: ['11', '40'] },
        { name: 'Quillfeather Ridge Chenin Blanc', prices: ['10', '38'] },
      ],
    },
    {
      heading: 'Red wines',
      priceTitles: ['Glass', 'Bottle'],
      items: [
        { name: 'Josh Cellars Cabernet Sauvignon, California', prices: ['12', '44'] },
        { name: 'Meiomi Pinot Noir, California', prices: ['13', '48'] },
        { name: 'Alamos Malbec, Mendoza 2021', prices: ['10', '36'] },
        { name: 'Antinori Tignanello 2019', prices: ['', '220'] },
        { name: 'Yellow Tail Shiraz, Australia', prices: ['8', '28'] },
        { name: 'Zorvath Hollow Petite Sirah', prices: ['', '55'] },
      ],
    },
  ]);
}
