import { Scanner } from '../components/scan/Scanner';

/** Step 2 of Wine Match. It returns the scanned wine through that screen's params. */
export function MatchScanScreen() {
  return <Scanner destination="WineMatch" kind="form" title="Scan the bottle" />;
}
