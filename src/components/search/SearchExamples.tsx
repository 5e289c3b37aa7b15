import { Carousel } from '../common/Carousel';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';

const EXAMPLES = ['Red for pizza', 'Crisp white under $15', 'Something sweet', 'Low alcohol'];

/** Shows a beginner that a search needs no wine's name. */
export function SearchExamples({ onSelect }: { onSelect(text: string): void }) {
  return (
    <Section title="Say it in your own words">
      <Carousel>
        {EXAMPLES.map(example => (
          <Pill key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </Carousel>
    </Section>
  );
}
