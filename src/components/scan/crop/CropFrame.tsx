import { useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { CompressedPhoto, CropRegion } from '../../../device/types';
import { colors } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../../../theme/scales';
import { CornerBrackets } from '../CornerBrackets';
import { PhotoFrame } from '../PhotoThumbnail';
import { moveCorner, moveRegion, type Corner, type Offset } from './cropRegion';

const CORNERS: Corner[] = [
  { horizontal: 'left', vertical: 'top' },
  { horizontal: 'right', vertical: 'top' },
  { horizontal: 'left', vertical: 'bottom' },
  { horizontal: 'right', vertical: 'bottom' },
];

interface CropFrameProps {
  photo: CompressedPhoto;
  /** The photo's size on the screen, in points. */
  width: number;
  height: number;
  region: CropRegion;
  onChange(region: CropRegion): void;
}

/** A photo under a frame that is dragged by its corners or as a whole. */
export function CropFrame({ photo, width, height, region, onChange }: CropFrameProps) {
  const dragStart = useRef({ region, pageX: 0, pageY: 0 });

  function createDragHandlers(
    applyOffset: (start: CropRegion, offset: Offset) => CropRegion,
  ): ViewProps {
    return {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => {
        dragStart.current = { region, pageX, pageY };
      },
      onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
        const start = dragStart.current;
        const offset = { x: (pageX - start.pageX) / width, y: (pageY - start.pageY) / height };
        onChange(applyOffset(start.region, offset));
      },
    };
  }

  const selectionBounds = {
    left: region.left * width,
    top: region.top * height,
    width: (region.right - region.left) * width,
    height: (region.bottom - region.top) * height,
  };
  return (
    <View style={styles.surface}>
      <PhotoFrame photo={photo} style={{ width, height }}>
        <View {...createDragHandlers(moveRegion)} style={[styles.selection, selectionBounds]}>
          <CornerBrackets />
        </View>
      </PhotoFrame>
      {CORNERS.map((corner, index) => (
        <View
          key={index}
          {...createDragHandlers((start, offset) => moveCorner(start, corner, offset))}
          collapsable={false}
          style={[
            styles.handle,
            { left: region[corner.horizontal] * width, top: region[corner.vertical] * height },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding centers each handle on its corner, and keeps it inside its parent's touch area.
  surface: { position: 'absolute', padding: MIN_TOUCH_SIZE / 2 },
  selection: {
    position: 'absolute',
    borderRadius: radii.card,
    // The shadow's spread dims the photo outside the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  handle: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
