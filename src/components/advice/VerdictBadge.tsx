import type { Verdict } from '@corklight/core/advice/judgeWine';
import { fitColors } from '../../theme/colors';
import { Badge } from '../common/Badge';

export function VerdictBadge({ verdict }: { verdict: Pick<Verdict, 'grade' | 'title'> }) {
  return <Badge label={verdict.title} color={fitColors[verdict.grade].foreground} />;
}
