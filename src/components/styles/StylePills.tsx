import type { WineStyle } from '@corklight/core/knowledge/styles';
import { Carousel } from '../common/Carousel';
import { Pill } from '../common/Pill';
import { useOpenStyle } from './useOpenStyle';

/** A scrolling row of links to style pages. */
export function StylePills({ wineStyles }: { wineStyles: WineStyle[] }) {
  const openStyle = useOpenStyle();
  return (
    <Carousel>
      {wineStyles.map(({ id, name }) => (
        <Pill key={id} label={name} trailingIcon="chevron-forward" onPress={() => openStyle(id)} />
      ))}
    </Carousel>
  );
}
