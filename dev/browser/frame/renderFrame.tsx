import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Root } from 'react-dom/client';
import { Inbox } from './Inbox';
import { openAppPath, Phone } from './Phone';
import { SampleAccounts } from './SampleAccounts';
import { ScanSamples } from './ScanSamples';
import './frame.css';

export function renderFrame(root: Root): void {
  root.render(
    <QueryClientProvider client={new QueryClient()}>
      <main className="frame">
        <Phone initialUrl={window.location.href} />
        <div className="sidebar">
          <header>
            <h1>
              <img src="/favicon.svg" alt="" /> Corklight
            </h1>
            <p>The phone app’s real screens, on local Firebase emulators.</p>
            {!BROWSER_SETTINGS.hasModelServer && (
              <p>
                A rule-based stand-in answers for the sommelier. Set <code>MODEL_BASE_URL</code> and{' '}
                <code>MODEL_NAME</code> to use a language model.
              </p>
            )}
          </header>
          <ScanSamples onChange={() => openAppPath('/scan')} />
          <SampleAccounts />
          <Inbox />
        </div>
      </main>
    </QueryClientProvider>,
  );
}
