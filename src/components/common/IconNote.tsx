import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export function IconNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color="secondary" />
      <AppText variant="small" color="body">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
