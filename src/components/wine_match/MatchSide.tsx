import type { WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { GlassArt } from '../art/GlassArt';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { WinePicture } from '../wine/WinePicture';

const PICTURE_HEIGHT = 112;

interface MatchSideProps {
  caption: string;
  title: string;
  wine: WineSummary | null;
  onChange(): void;
}

export function MatchSide({ caption, title, wine, onChange }: MatchSideProps) {
  return (
    <Touchable
      label={`${caption}: ${title}. Change`}
      onPress={onChange}
      style={[surfaceStyles.card, styles.card]}
    >
      <Row isSpread>
        <AppText variant="caption">{caption}</AppText>
        <Icon name="swap-horizontal" size={16} color="accentText" />
      </Row>
      {wine ? (
        <WinePicture wine={wine} height={PICTURE_HEIGHT} />
      ) : (
        <Column style={styles.glass}>
          <GlassArt height={PICTURE_HEIGHT} />
        </Column>
      )}
      <AppText variant="label" numberOfLines={3}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md },
  glass: { alignSelf: 'center' },
});
