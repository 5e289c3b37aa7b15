/** Longer than a camera takes to focus again after it has restarted. */
export const MIN_ABSENCE_MS = 4000;

/** Reports a barcode once for as long as it stays in view. */
export function createBarcodeFilter() {
  let lastSeenTimes = new Map<string, number>();
  return {
    /** Records a sighting, and returns whether the code has newly come into view. */
    recordSighting(digits: string, now: number): boolean {
      lastSeenTimes = new Map([...lastSeenTimes].filter(([, time]) => now - time < MIN_ABSENCE_MS));
      const isNew = !lastSeenTimes.has(digits);
      lastSeenTimes.set(digits, now);
      return isNew;
    },
    /** Call when detection resumes: the time in which nothing was detected is not an absence. */
    resumeDetection(now: number): void {
      lastSeenTimes = new Map([...lastSeenTimes.keys()].map(digits => [digits, now]));
    },
    clearSightings: () => lastSeenTimes.clear(),
  };
}
