import { z } from 'zod';

/** What a member can say that a column holds, in the order in which the choices are shown. */
export const COLUMN_MEANING_LABELS = {
  name: 'Wine name',
  winery: 'Producer',
  designation: 'More of the name (cuvée, vineyard)',
  vintage: 'Vintage',
  quantity: 'Number of bottles',
  type: 'Type or color',
  grapes: 'Grapes',
  appellation: 'Appellation',
  region: 'Region',
  country: 'Country',
  abv: 'Alcohol',
  size: 'Bottle size',
  location: 'Where it’s stored',
  collection: 'Collection',
  price: 'Price of one bottle',
  valuation: 'Current value of one bottle',
  currency: 'Currency',
  purchaseDate: 'Purchase date',
  store: 'Where you bought it',
  drinkFrom: 'Drink from',
  drinkBy: 'Drink by',
  drinkWindow: 'Years to drink it in',
  consumed: 'Already drunk',
  rating: 'Score or stars',
  tastingDate: 'Tasting date',
  note: 'Your notes',
  detail: 'Something else, kept in the note',
  ignored: 'Left out',
};
export type ColumnMeaning = keyof typeof COLUMN_MEANING_LABELS;

export const COLUMN_MEANINGS = Object.keys(COLUMN_MEANING_LABELS) as ColumnMeaning[];
export const columnMeaningSchema = z.enum(COLUMN_MEANINGS);
