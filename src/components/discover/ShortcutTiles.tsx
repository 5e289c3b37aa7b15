import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useRequireMember } from '../../hooks/useRequireMember';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Card, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface ShortcutTileProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

function ShortcutTile({ icon, title, detail, onPress }: ShortcutTileProps) {
  return (
    <Touchable label={title} accessibilityHint={detail} onPress={onPress} style={styles.tile}>
      <Card gap="xs" style={styles.card}>
        <Icon name={icon} size={28} color="accentText" />
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small">{detail}</AppText>
      </Card>
    </Touchable>
  );
}

export function ShortcutTiles() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (
    <Row gap="md" style={styles.row}>
      <ShortcutTile
        icon="git-compare-outline"
        title="Wine Match"
        detail="Compare a bottle with one you love"
        onPress={() => requireMember('use Wine Match', () => navigation.navigate('WineMatch'))}
      />
      <ShortcutTile
        icon="storefront-outline"
        title="Wineries"
        detail="Browse wines by who makes them"
        onPress={() => navigation.navigate('Wineries')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1 },
  card: { flexGrow: 1 },
});
