import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, subtitle, action, children }: SectionProps) {
  return (
    <Column gap="md">
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle ? <AppText variant="small">{subtitle}</AppText> : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
