import type { WineSummary } from '@corklight/core/wine';
import { Carousel } from '../common/Carousel';
import { WineTile, type TileVariant } from './WineTile';

export function WineRail({ wines, variant }: { wines: WineSummary[]; variant?: TileVariant }) {
  return (
    <Carousel gap="md">
      {wines.map(wine => (
        <WineTile key={wine.id} wine={wine} variant={variant} />
      ))}
    </Carousel>
  );
}
