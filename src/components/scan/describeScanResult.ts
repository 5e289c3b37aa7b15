import type { ScanResult } from '../../hooks/useBottleScan';

/** The wording of the result sheet. `fallbackLabel` names the action for when no candidate is right. */
export function describeScanResult(result: ScanResult) {
  const hasCandidates = result.candidates.length > 0;
  if (result.kind === 'barcode') {
    return hasCandidates
      ? {
          title: 'Which one is it?',
          hint: 'These wines share that barcode.',
          fallbackLabel: 'None of these',
        }
      : {
          title: 'Not found — try the label',
          hint: 'We don’t know that barcode yet. A photo of the front label usually works.',
          fallbackLabel: 'Scan the label',
        };
  }
  if (hasCandidates) {
    return result.isConfident
      ? {
          title: 'Found it',
          hint: 'We’re sure about the first one. Tap to confirm.',
          fallbackLabel: 'None of these',
        }
      : {
          title: 'Is it one of these?',
          hint: 'We’re guessing, so check against the label.',
          fallbackLabel: 'None of these',
        };
  }
  return result.reading.text === ''
    ? {
        title: 'We couldn’t read any words',
        hint: 'Move closer and avoid glare, or type what the label says.',
        fallbackLabel: 'Type it in',
      }
    : {
        title: 'Not in our catalog yet',
        hint: 'We can still estimate its taste from what the label says.',
        fallbackLabel: 'See how it might taste',
      };
}
