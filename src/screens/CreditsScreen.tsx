import { PolicyPage } from '../components/settings/PolicyPage';
import { CREDITS } from '../components/settings/policyTexts';

export function CreditsScreen() {
  return <PolicyPage {...CREDITS} />;
}
