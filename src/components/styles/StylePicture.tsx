import type { WineStyle } from '@corklight/core/knowledge/styles';
import { useMemo } from 'react';
import { WinePicture } from '../wine/WinePicture';

const HEIGHT_PER_WIDTH = 4 / 3;

/** A drawn bottle of the style's usual shape, with the style's name on its label. */
export function StylePicture({ wineStyle, width }: { wineStyle: WineStyle; width: number }) {
  const wine = useMemo(() => {
    const { name, type, grapes, region } = wineStyle;
    return { name, wineryName: name, type, grapes, region };
  }, [wineStyle]);
  return <WinePicture wine={wine} width={width} height={width * HEIGHT_PER_WIDTH} />;
}
