import type { QueryReading } from '@corklight/core/catalog';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';

/** Says how the search understood its text. It shows nothing for a name that matched as typed. */
export function QuerySummary({ text, reading }: { text: string; reading: QueryReading }) {
  const navigation = useNavigation();
  const { traits, meal, correctedText, ignoredWords } = reading;
  const labels = meal ? [...traits, `Goes with ${meal}`] : traits;
  if (labels.length === 0 && !correctedText) {
    return null;
  }
  return (
    <Column gap="xs">
      {correctedText ? (
        <AppText variant="small">Showing results for “{correctedText}”</AppText>
      ) : null}
      {labels.length > 0 && (
        <Row isWrapping>
          <AppText variant="small">Looking for</AppText>
          {labels.map(label => (
            <Badge key={label} label={label} />
          ))}
        </Row>
      )}
      {ignoredWords.length > 0 && (
        <AppText variant="caption">We left out “{ignoredWords.join(' ')}”.</AppText>
      )}
      {ignoredWords.length > 0 && labels.length === 0 && (
        <Button
          label="Add it myself"
          variant="secondary"
          onPress={() => navigation.navigate('PrivateWineForm', { name: text })}
        />
      )}
    </Column>
  );
}
