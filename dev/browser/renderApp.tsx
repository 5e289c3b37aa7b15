import type { Root } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './device/browserDevice';

export function renderApp(root: Root): void {
  root.render(<App device={browserDevice} settings={BROWSER_SETTINGS.app} />);
}
