import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Layout';
import { StarInput } from '../common/Stars';

interface RatingCardProps {
  /** 0 until a star is chosen. */
  value: number;
  onChange(value: number): void;
  /** A follow-up question. */
  children?: ReactNode;
}

export function RatingCard({ value, onChange, children }: RatingCardProps) {
  return (
    <Card gap="sm">
      <AppText role="heading" variant="heading" isCentered>
        How was it?
      </AppText>
      <StarInput value={value} onChange={onChange} />
      {children}
    </Card>
  );
}
