import { ChoiceRow } from './ChoiceRow';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface OptionListProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function OptionList<Value>({ title, options, value, onSelect }: OptionListProps<Value>) {
  return (
    <Column role="radiogroup" aria-label={title}>
      {options.map(option => (
        <ChoiceRow
          key={option.label}
          label={option.label}
          role="radio"
          isChecked={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </Column>
  );
}

/** A sheet for a single choice. It closes on selection. */
export function OptionSheet<Value>({
  onClose,
  onSelect,
  ...listProps
}: OptionListProps<Value> & { onClose(): void }) {
  return (
    <Sheet title={listProps.title} onClose={onClose}>
      <OptionList
        {...listProps}
        onSelect={value => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
