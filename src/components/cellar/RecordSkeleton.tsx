import { useRecordLayoutStore } from '../../stores/cellar/recordLayouts';
import { SkeletonRows, SkeletonTiles } from '../common/Skeleton';

interface RecordSkeletonProps {
  screen: 'cellar' | 'journal';
  gridColumnCount: number;
  tileHeight: number;
}

/** The skeleton of a RecordGrid, in the layout that is chosen for `screen`. */
export function RecordSkeleton({ screen, gridColumnCount, tileHeight }: RecordSkeletonProps) {
  const layout = useRecordLayoutStore(state => state[screen]);
  return layout === 'grid' ? (
    <SkeletonTiles columnCount={gridColumnCount} height={tileHeight} />
  ) : (
    <SkeletonRows />
  );
}
