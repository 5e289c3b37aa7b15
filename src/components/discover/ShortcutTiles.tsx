import { countBottles } from '@corklight/core/cellar/cellarItems';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCellarItems, useJournalEntries } from '../../hooks/useCellar';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface ShortcutTileProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

function ShortcutTile({ icon, title, detail, onPress }: ShortcutTileProps) {
  return (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={onPress}
      style={[surfaceStyles.card, styles.tile]}
    >
      <Row>
        <Icon name={icon} size={22} color="body" />
        <Column>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

/** A member's journal and cellar, with their counts unless they are unknown or zero. */
export function ShortcutTiles() {
  const navigation = useNavigation();
  const entries = useJournalEntries().data;
  const cellarItems = useCellarItems().data;
  return (
    <Row gap="md" isWrapping>
      <ShortcutTile
        icon="create-outline"
        title="Rate a wine"
        detail={entries?.length ? formatCount(entries.length, 'tasting') : 'Your journal'}
        onPress={() => navigation.navigate('WinePicker', { next: 'TastingForm' })}
      />
      <ShortcutTile
        icon="file-tray-stacked-outline"
        title="At home"
        detail={
          cellarItems?.length ? formatCount(countBottles(cellarItems), 'bottle') : 'Your bottles'
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Cellar' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
