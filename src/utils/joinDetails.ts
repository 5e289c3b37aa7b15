import uniq from 'lodash/uniq';

/** Joins the distinct, non-empty `details` into one subtitle line. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return uniq(details.filter(Boolean)).join(' · ');
}
