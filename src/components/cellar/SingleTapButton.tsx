import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogStore } from '../../stores/dialog';
import { Button, type ButtonProps } from '../common/Button';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * A button that ignores the second tap of a double tap. That includes a double tap on a sheet or
 * screen that covered the button and closed at the first tap.
 */
export function SingleTapButton({ onPress, ...buttonProps }: ButtonProps) {
  const isFocused = useIsFocused();
  const openSheetCount = useDialogStore(state => state.openSheetCount);
  const [pressCount, setPressCount] = useState(0);
  const [isBlocked, setIsBlocked] = useState(true);
  // A second tap can arrive before the render that blocks it.
  const isPressed = useRef(false);

  useLayoutEffect(() => {
    setIsBlocked(true);
    const timer = setTimeout(() => {
      isPressed.current = false;
      setIsBlocked(false);
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused, openSheetCount, pressCount]);

  function handlePress(): void {
    if (!isPressed.current) {
      isPressed.current = true;
      setPressCount(count => count + 1);
      onPress();
    }
  }

  return (
    <View style={isBlocked && styles.blocked}>
      <Button {...buttonProps} onPress={handlePress} />
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
