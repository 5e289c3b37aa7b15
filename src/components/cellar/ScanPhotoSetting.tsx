import { useStore } from 'zustand';
import { getScanPhotoChoiceStore } from '../../stores/cellar/winePhotos';
import { MenuRow } from '../common/MenuRow';

export function ScanPhotoSetting({ userId }: { userId: string }) {
  const store = getScanPhotoChoiceStore(userId);
  const isChecked = useStore(store, state => state.keepsScanPhotos === true);
  return (
    <MenuRow
      icon="camera-outline"
      label="Keep scan photos"
      detail="As each wine’s picture, only for you"
      isChecked={isChecked}
      onPress={() => store.setState({ keepsScanPhotos: !isChecked })}
    />
  );
}
