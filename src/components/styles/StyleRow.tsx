import { formatPriceBand } from '@corklight/core/advice/price';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { WINE_TYPE_LABELS } from '@corklight/core/wine';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  /** More badges. */
  children?: ReactNode;
}

/** A row that opens the style's page. */
export function StyleRow({ wineStyle, detail, children }: StyleRowProps) {
  const openStyle = useOpenStyle();
  const { id, name, type, flavors, typicalPriceUsd } = wineStyle;
  const subtitle = detail ?? upperFirst(flavors.join(', '));
  const price = `Usually ${formatPriceBand(typicalPriceUsd).toLowerCase()}`;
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
          <Row isWrapping>
            <WineTypeBadge type={type} />
            <Badge label={price} />
            {children}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="hint" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.sm },
});
