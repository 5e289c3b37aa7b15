import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Column } from './Layout';

/** Two fields side by side, or stacked in a narrow window. */
export function FormFieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactNode, ReactNode];
}) {
  const isSideBySide = !useIsNarrowWindow();
  return (
    <Column gap="lg" style={isSideBySide && styles.row}>
      <Column isFlexible={isSideBySide}>{firstField}</Column>
      <Column isFlexible={isSideBySide}>{secondField}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
