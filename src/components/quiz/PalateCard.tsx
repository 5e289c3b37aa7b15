import type { Palate } from '@corklight/core/palate';
import { PALATE_STYLES } from '@corklight/core/quiz/palateStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Layout';
import { TasteRadar } from '../taste/TasteRadar';

/** The wine type and the four taste targets. */
export function PalateCard({ palate }: { palate: Palate }) {
  const { label, description } = PALATE_STYLES[palate.wineType];
  return (
    <Card gap="xs" role="group" aria-label="Your palate">
      <AppText variant="label" color="accentText" isCentered>
        Your wine type
      </AppText>
      <AppText role="heading" variant="display" isCentered>
        {label}
      </AppText>
      <AppText variant="small" isCentered>
        {description}
      </AppText>
      <TasteRadar taste={palate} />
    </Card>
  );
}
