import type { WineStyle } from '@corklight/core/knowledge/styles';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Layout';
import { WineTypeBadge } from '../wine/WineBadges';
import { StylePicture } from './StylePicture';

/** In points, at the default text size. Below it, a long word of the name needs the whole width. */
const MIN_WIDTH_FOR_PICTURE = 350;

export function StyleHeadline({ wineStyle }: { wineStyle: WineStyle }) {
  const { width, fontScale } = useWindowDimensions();
  const { name, pronunciation, type, country } = wineStyle;
  return (
    <Row gap="lg">
      {width / fontScale >= MIN_WIDTH_FOR_PICTURE && (
        <StylePicture wineStyle={wineStyle} width={102} />
      )}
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
