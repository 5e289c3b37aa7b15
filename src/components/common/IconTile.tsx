import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/scales';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon }: { icon: IconName }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 10, borderRadius: radii.button, backgroundColor: colors.track },
});
