export function formatPrice(price: number): string {
  return price.toLocaleString('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}

export function formatSize(sizeMl: number): string {
  return sizeMl < 1000 ? `${sizeMl} ml` : `${sizeMl / 1000} L`;
}
