import { AppText } from '../common/AppText';

/** The match percentage beside a verdict. It is grey, because it does not set the grade. */
export function MatchCaption({ score }: { score: number }) {
  return <AppText variant="caption">{`${score}% match`}</AppText>;
}
