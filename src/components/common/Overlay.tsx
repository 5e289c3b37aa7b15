import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Called for the Android back button and the VoiceOver escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A modal layer above the whole app, shown while mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // UIKit refuses to present a Modal while another is shown or closing. A window overlay has no such limit.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
