import { Button } from '../common/Button';

/** The action of a Section. `subject` completes "See all …" for screen readers. */
export function SeeAllButton({ subject, onPress }: { subject: string; onPress(): void }) {
  return (
    <Button
      label="See all"
      accessibleLabel={`See all ${subject}`}
      variant="plain"
      onPress={onPress}
    />
  );
}
