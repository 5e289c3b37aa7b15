import { isPrivateWineId, type Wine } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useRequireMember } from '../../hooks/useRequireMember';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface MemberActionProps {
  icon: IconName;
  label: string;
  purpose: string;
  onPress(): void;
  isPrimary?: boolean;
}

function MemberActionButton({ icon, label, purpose, onPress, isPrimary }: MemberActionProps) {
  const requireMember = useRequireMember();
  return (
    <Touchable
      label={label}
      onPress={() => requireMember(purpose, onPress)}
      style={[styles.action, isPrimary && styles.primary]}
    >
      <Icon name={icon} />
      <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function WineActions({ wine, vintage }: { wine: Wine; vintage?: string }) {
  const navigation = useNavigation();
  const wineId = wine.id;
  return (
    <Row style={styles.row}>
      <MemberActionButton
        icon="add-circle-outline"
        label="Add to cellar"
        purpose="keep a cellar"
        onPress={() => navigation.navigate('BottleForm', { wineId, vintage })}
      />
      <MemberActionButton
        icon="create-outline"
        label="Log tasting"
        purpose="log tastings"
        isPrimary
        onPress={() => navigation.navigate('TastingForm', { wineId, vintage })}
      />
      {!isPrivateWineId(wineId) && (
        <MemberActionButton
          icon="star-outline"
          label="Review"
          purpose="write reviews"
          onPress={() => navigation.navigate('ReviewForm', { wineId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  primary: { backgroundColor: colors.accent },
});
