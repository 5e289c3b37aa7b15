import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Pill } from './Pill';

interface PillGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A labelled single-choice field of wrapping pills. */
export function PillGroup<Value>({ label, options, value, onChange }: PillGroupProps<Value>) {
  return (
    <Column>
      <AppText variant="label">{label}</AppText>
      <Row role="radiogroup" aria-label={label} isWrapping style={styles.options}>
        {options.map(option => (
          <Pill
            key={option.label}
            label={option.label}
            role="radio"
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { rowGap: 0 },
});
