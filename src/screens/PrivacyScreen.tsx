import { PolicyPage } from '../components/settings/PolicyPage';
import { PRIVACY } from '../components/settings/policyTexts';

export function PrivacyScreen() {
  return <PolicyPage {...PRIVACY} />;
}
