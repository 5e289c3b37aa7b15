import type { AdviceWine } from '@corklight/core/advice/adviceWine';
import { useNavigation } from '@react-navigation/native';
import { useMatchScore, usePalate } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { FitBanner } from '../taste/FitBanner';

/** The verdict on `wine`, with a member's match percentage. Without a palate it offers the quiz. */
export function VerdictBanner({ wine }: { wine: AdviceWine }) {
  const navigation = useNavigation();
  const palate = usePalate();
  const verdict = useVerdict(wine);
  const score = useMatchScore(wine);
  return (
    <>
      {verdict && <FitBanner verdict={verdict} wine={wine} score={score} />}
      {!palate && (
        <MenuGroup>
          <MenuRow
            icon="sparkles-outline"
            label={verdict ? 'How well does it match?' : 'Will you like it?'}
            detail="Take the quiz to find out"
            onPress={() => navigation.navigate('Quiz')}
          />
        </MenuGroup>
      )}
    </>
  );
}
