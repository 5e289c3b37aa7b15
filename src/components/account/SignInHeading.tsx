import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { MascotAvatar } from '../art/MascotAvatar';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

/** A narrow window omits the mascot, so that the field stays above the keyboard. */
export function SignInHeading({ title, children }: { title: string; children: ReactNode }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Column gap="sm">
      {!isNarrow && (
        <Column style={styles.logo}>
          <MascotAvatar size={80} />
        </Column>
      )}
      <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} isCentered>
        {title}
      </AppText>
      <AppText variant={isNarrow ? 'small' : 'body'} isCentered color="body">
        {children}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
});
