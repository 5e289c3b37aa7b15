import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/scales';
import type { SocialButtonProps } from '../types';

/** Google's button has a fixed shape, which Apple's matches. */
const BUTTON_WIDTH = 312;
const CORNER_RADIUS = 4;

export function SocialButton({ provider, onPress }: SocialButtonProps) {
  return provider === 'apple' ? (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={AppleButton.Style.WHITE}
      cornerRadius={CORNER_RADIUS}
      onPress={() => onPress()}
      style={styles.button}
    />
  ) : (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={GoogleSigninButton.Color.Light}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', width: BUTTON_WIDTH, maxWidth: '100%', height: MIN_TOUCH_SIZE },
});
