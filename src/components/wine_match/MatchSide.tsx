import type { WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { GlassArt } from '../art/GlassArt';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { WinePicture } from '../wine/WinePicture';

const PICTURE_HEIGHT = 112;
const MAX_TEXT_SCALE = 1.2;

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
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {caption}
      </AppText>
      <Column>
        {wine ? (
          <WinePicture wine={wine} height={PICTURE_HEIGHT} />
        ) : (
          <Column style={styles.glass}>
            <GlassArt height={PICTURE_HEIGHT} />
          </Column>
        )}
        <Column style={styles.changeIcon}>
          <Icon name="swap-horizontal" size={16} />
        </Column>
      </Column>
      <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md },
  changeIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  glass: { alignSelf: 'center' },
});
