import { ScrollView, StyleSheet, View } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialog';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card, Column } from './Layout';
import { Overlay } from './Overlay';

export function DialogHost() {
  const dialog = useDialogStore(state => state.dialog);
  if (!dialog) {
    return null;
  }
  return (
    <Overlay label={dialog.title} onRequestClose={() => closeDialog(null)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="heading" isCentered style={styles.title}>
            {dialog.title}
          </AppText>
          <ScrollView>
            <AppText isCentered>{dialog.message}</AppText>
          </ScrollView>
          <Column gap="sm" style={styles.buttons}>
            {dialog.buttons.map((button, index) => (
              <Button key={button.label} {...button} onPress={() => closeDialog(index)} />
            ))}
          </Column>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    maxHeight: '85%',
    padding: spacing.gutter,
    borderRadius: radii.sheet,
  },
  title: { flexShrink: 0 },
  buttons: { marginTop: spacing.sm },
});
