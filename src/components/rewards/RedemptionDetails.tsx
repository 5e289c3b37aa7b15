import type { Redemption } from '@corklight/core/rewards';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { showToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { formatDay } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FEATURE_SCREENS } from './featureScreens';

function PartnerCode({ code }: { code: string }) {
  function copyCode(): void {
    getDevice().copyText(code);
    showToast('Code copied');
  }
  return (
    <Touchable label={`Copy code ${code}`} onPress={copyCode} style={styles.codeBox}>
      <AppText variant="strong" style={styles.code}>
        {code}
      </AppText>
      <Icon name="copy-outline" color="accentText" />
    </Touchable>
  );
}

interface RedemptionDetailsProps {
  redemption: Redemption;
  onOpenFeature?: () => void;
}

/** A redeemed perk, with its code or a button that opens its feature. */
export function RedemptionDetails({ redemption, onOpenFeature }: RedemptionDetailsProps) {
  const navigation = useNavigation();
  const { title, description, code, feature, createdAt } = redemption;
  return (
    <Column gap="md">
      <Column>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">Redeemed {formatDay(createdAt)}</AppText>
      </Column>
      {description ? <AppText variant="small">{description}</AppText> : null}
      {code ? <PartnerCode code={code} /> : null}
      {feature && (
        <Button
          label="Open it now"
          onPress={() => {
            onOpenFeature?.();
            navigation.navigate(FEATURE_SCREENS[feature].route);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentGraphic,
    backgroundColor: colors.selectedCard,
  },
  code: { flex: 1, letterSpacing: 1 },
});
