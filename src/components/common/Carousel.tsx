import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, type SpacingSize } from '../../theme/scales';

interface CarouselProps {
  children: ReactNode;
  gap?: SpacingSize;
  ref?: Ref<ScrollView>;
}

/** A horizontally scrolling row of pills or cards that extends into the page gutters. */
export function Carousel({ children, gap = 'sm', ref }: CarouselProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
