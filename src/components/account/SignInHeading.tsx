import { StyleSheet } from 'react-native';
import { SommelierAvatar } from '../art/SommelierAvatar';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function SignInHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column gap="sm">
      <Column style={styles.logo}>
        <SommelierAvatar size={104} />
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
