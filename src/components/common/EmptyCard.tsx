import { Illustration } from '../art/Illustration';
import { AppText } from './AppText';
import { Button } from './Button';
import type { EmptyStateProps } from './EmptyState';
import { HeroCard } from './HeroCard';

/** The empty state of one block. Its text is beside the picture, so it shows under a tall header. */
export function EmptyCard({ title, hint, actions, ...illustrationProps }: EmptyStateProps) {
  return (
    <HeroCard
      art={<Illustration {...illustrationProps} />}
      action={actions?.map(action => (
        <Button key={action.label} variant="secondary" {...action} />
      ))}
    >
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="small">{hint}</AppText>
    </HeroCard>
  );
}
