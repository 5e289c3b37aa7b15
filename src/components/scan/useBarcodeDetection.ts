import debounce from 'lodash/debounce';
import { useLayoutEffect, useState } from 'react';
import { createBarcodeFilter } from './barcodeFilter';

const REPEAT_NOTICE_DURATION_MS = 1500;

interface DetectionOptions {
  isEnabled: boolean;
  /** True while the camera is stopped, or another scan is open. */
  isPaused: boolean;
  onNewBarcode(digits: string): void;
}

/** Turns the camera's stream of sightings into one event for each code that comes into view. */
export function useBarcodeDetection({ isEnabled, isPaused, onNewBarcode }: DetectionOptions) {
  const [filter] = useState(createBarcodeFilter);
  const [isRepeatInView, setIsRepeatInView] = useState(false);
  const [scheduleNoticeEnd] = useState(() =>
    debounce(() => setIsRepeatInView(false), REPEAT_NOTICE_DURATION_MS),
  );
  useLayoutEffect(() => filter.clearSightings(), [filter, isEnabled]);
  useLayoutEffect(() => filter.resumeDetection(Date.now()), [filter, isPaused]);

  function handleSighting(digits: string): void {
    if (isPaused) {
      return;
    }
    if (filter.recordSighting(digits, Date.now())) {
      onNewBarcode(digits);
    } else {
      setIsRepeatInView(true);
      scheduleNoticeEnd();
    }
  }

  return {
    onSighting: isEnabled ? handleSighting : undefined,
    isRepeatInView: isEnabled && isRepeatInView,
  };
}
