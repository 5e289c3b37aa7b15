import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Called for the Android back button and the VoiceOver escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

function WindowOverlay({ onRequestClose, children }: Omit<OverlayProps, 'label'>) {
  // Unlike a Modal, it does not take the focus from the field beneath it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** A modal layer above the whole app, shown while mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  // UIKit refuses to present a Modal while another is shown or closing.
  if (Platform.OS === 'ios') {
    return <WindowOverlay onRequestClose={onRequestClose}>{children}</WindowOverlay>;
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
