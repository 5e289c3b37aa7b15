import { appendVintage, type Vintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { WineTypeBadge } from '../wine/WineBadges';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { PendingBadge } from './PendingBadge';

interface RecordHeadingProps {
  wine: WineSummary;
  /** The saved bottle or tasting. A form passes none, and gets a compact heading. */
  record?: Vintage & { id: string };
}

export function RecordHeading({ wine, record }: RecordHeadingProps) {
  const { title, subtitle } = getWineHeading(wine);
  return (
    <Row gap="lg">
      <WinePicture wine={wine} width={record ? 104 : 64} height={record ? 140 : 80} />
      <Column isFlexible gap="xs">
        <AppText variant={record ? 'heading' : 'strong'}>
          {record ? appendVintage(title, record) : title}
        </AppText>
        <AppText variant="small">{subtitle}</AppText>
        <Row isWrapping>
          <WineTypeBadge type={wine.type} />
          {record && <PendingBadge recordId={record.id} />}
        </Row>
      </Column>
    </Row>
  );
}
