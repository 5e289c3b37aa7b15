import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'grid', label: 'Grid view', icon: 'grid' },
  { value: 'list', label: 'List view', icon: 'list' },
] as const;
export type ItemLayout = (typeof OPTIONS)[number]['value'];

interface ViewSwitchProps {
  value: ItemLayout;
  onChange(value: ItemLayout): void;
}

export function ViewSwitch(props: ViewSwitchProps) {
  return <SegmentedControl {...props} role="radio" label="View" options={OPTIONS} />;
}
