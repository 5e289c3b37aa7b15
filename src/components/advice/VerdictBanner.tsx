import type { AdviceWine } from '@corklight/core/advice/adviceWine';
import { useNavigation } from '@react-navigation/native';
import { useMatchScore, usePalate } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { AppText } from '../common/AppText';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { FitBanner } from '../taste/FitBanner';
import { TasteTracks } from '../taste/TasteTracks';

/** The verdict on `wine`, with a member's match percentage. Without a palate it offers the quiz. */
export function VerdictBanner({ wine }: { wine: AdviceWine }) {
  const navigation = useNavigation();
  const palate = usePalate();
  const verdict = useVerdict(wine);
  const score = useMatchScore(wine);
  return (
    <>
      {verdict && (
        <FitBanner
          grade={verdict.grade}
          title={verdict.title}
          reason={verdict.reason}
          score={score}
        >
          {palate && (
            <>
              <TasteTracks wine={wine} reference={palate} />
              {score !== null && (
                <AppText variant="caption">
                  The percentage compares these four tastes. The verdict also weighs what you’ve
                  rated.
                </AppText>
              )}
            </>
          )}
        </FitBanner>
      )}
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
