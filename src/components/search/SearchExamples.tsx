import { AppText } from '../common/AppText';
import { Carousel } from '../common/Carousel';
import { Column } from '../common/Layout';
import { Pill } from '../common/Pill';

const EXAMPLES = ['Red for pizza', 'Crisp white under $15', 'Something sweet', 'Low alcohol'];

/** Shows a beginner that a search needs no wine's name. */
export function SearchExamples({ onSelect }: { onSelect(text: string): void }) {
  return (
    <Column>
      <AppText role="heading" variant="strong">
        Say it in your own words
      </AppText>
      <Carousel>
        {EXAMPLES.map(example => (
          <Pill key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </Carousel>
    </Column>
  );
}
