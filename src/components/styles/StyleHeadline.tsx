import type { WineStyle } from '@corklight/core/knowledge/styles';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Layout';
import { WineTypeBadge } from '../wine/WineBadges';
import { StylePicture } from './StylePicture';

export function StyleHeadline({ wineStyle }: { wineStyle: WineStyle }) {
  const isNarrow = useIsNarrowWindow();
  const { name, pronunciation, type, country } = wineStyle;
  return (
    <Row gap="lg">
      {!isNarrow && <StylePicture wineStyle={wineStyle} width={102} />}
      <Column isFlexible gap="sm">
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        {pronunciation ? (
          <AppText variant="small">
            Say <AppText variant="label">{pronunciation}</AppText>
          </AppText>
        ) : null}
        <Row isWrapping>
          <WineTypeBadge type={type} />
          {country ? <Badge label={country} /> : null}
        </Row>
      </Column>
    </Row>
  );
}
