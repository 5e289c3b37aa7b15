import { Screen } from '../components/common/Screen';

export function ExportScreen() {
  return <Screen title="Export">{null}</Screen>;
}
