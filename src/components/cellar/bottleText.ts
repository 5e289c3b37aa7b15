export function formatSize(sizeMl: number): string {
  return sizeMl < 1000 ? `${sizeMl} ml` : `${sizeMl / 1000} L`;
}
