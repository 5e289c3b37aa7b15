import { StyleSheet } from 'react-native';
import { MascotAvatar } from '../art/MascotAvatar';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function SignInHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column gap="sm">
      <Column style={styles.logo}>
        <MascotAvatar size={104} />
      </Column>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {subtitle}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
});
