import { PRIVACY } from '@corklight/core/privacyTexts';
import { PolicyPage } from '../components/settings/PolicyPage';

export function PrivacyScreen() {
  return <PolicyPage {...PRIVACY} />;
}
