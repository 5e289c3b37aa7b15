import { AppText } from '../common/AppText';

export function describeMatchScore(score: number): string {
  return `${score}% match on basics`;
}

/** The match percentage beside a verdict. It says what it measures, because the two can disagree. */
export function MatchCaption({ score }: { score: number }) {
  return <AppText variant="caption">{describeMatchScore(score)}</AppText>;
}
