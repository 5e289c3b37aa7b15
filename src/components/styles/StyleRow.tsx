import { formatPriceBand } from '@corklight/core/advice/price';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import upperFirst from 'lodash/upperFirst';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { WineTypeBadge } from '../wine/WineBadges';
import { StylePicture } from './StylePicture';
import { useOpenStyle } from './useOpenStyle';

interface StyleRowProps {
  wineStyle: WineStyle;
  /** Replaces the flavors on the second line. */
  detail?: string;
}

/** A row that opens the style's page. */
export function StyleRow({ wineStyle, detail }: StyleRowProps) {
  const openStyle = useOpenStyle();
  const isNarrow = useIsNarrowWindow();
  const { id, name, type, flavors, typicalPriceUsd } = wineStyle;
  const subtitle = detail ?? upperFirst(flavors.join(', '));
  const price = `Usually ${formatPriceBand(typicalPriceUsd).toLowerCase()}`;
  const badges = (
    <Row isWrapping>
      <WineTypeBadge type={type} />
      <Badge label={price} />
    </Row>
  );
  return (
    <Touchable
      label={joinDetails(name, `${WINE_TYPE_LABELS[type]} style`, subtitle, price)}
      onPress={() => openStyle(id)}
      style={styles.target}
    >
      <Row gap="md">
        <StylePicture wineStyle={wineStyle} width={60} />
        <Column isFlexible gap="xs">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="small">{subtitle}</AppText>
          {!isNarrow && badges}
        </Column>
        {!isNarrow && <Icon name="chevron-forward" size={18} color="hint" />}
      </Row>
      {isNarrow && badges}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { gap: spacing.sm, paddingVertical: spacing.md },
});
