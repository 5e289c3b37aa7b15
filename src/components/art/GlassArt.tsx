import type { WineType } from '@corklight/core/wine';
import Svg from 'react-native-svg';
import { Glass } from './mascot/shapes';

export function GlassArt({ height, type = 'red' }: { height: number; type?: WineType }) {
  return (
    <Svg aria-hidden width={(height * 38) / 66} height={height} viewBox="-19 -64 38 66">
      <Glass type={type} />
    </Svg>
  );
}
