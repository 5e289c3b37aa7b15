import { useState } from 'react';
import { SCAN_SAMPLES } from '../../stack/scanSamples';
import { getSelectedSampleUrl, setSelectedSampleUrl } from '../selectedSample';

export function ScanSamples({ onChange }: { onChange(): void }) {
  const [selectedUrl, setSelectedUrl] = useState(getSelectedSampleUrl);
  const selectedSample = SCAN_SAMPLES.find(({ url }) => url === selectedUrl);

  function toggleSample(url: string): void {
    const newUrl = url === selectedUrl ? null : url;
    setSelectedSampleUrl(newUrl);
    setSelectedUrl(newUrl);
    onChange();
  }

  return (
    <section aria-label="Sample scans">
      <h2>Sample scans</h2>
      <div className="samples">
        {SCAN_SAMPLES.map(({ url, title }) => (
          <button
            key={url}
            type="button"
            aria-pressed={url === selectedUrl}
            onClick={() => toggleSample(url)}
          >
            <img src={url} alt="" />
            {title}
          </button>
        ))}
      </div>
      <p aria-live="polite">
        {selectedSample
          ? `${selectedSample.instruction} Click the sample again for your webcam.`
          : 'No bottle at hand? Put one of these in front of the phone’s camera.'}
      </p>
    </section>
  );
}
