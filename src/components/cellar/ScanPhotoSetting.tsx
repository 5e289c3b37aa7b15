import { useStore } from 'zustand';
import { getScanPhotoChoiceStore } from '../../stores/cellar/winePhotos';
import { ChoiceRow } from '../common/ChoiceRow';

export function ScanPhotoSetting({ userId }: { userId: string }) {
  const store = getScanPhotoChoiceStore(userId);
  const isChecked = useStore(store, state => state.keepsScanPhotos === true);
  return (
    <ChoiceRow
      label="Keep photos of the bottles I scan"
      role="checkbox"
      isChecked={isChecked}
      onPress={() => store.setState({ keepsScanPhotos: !isChecked })}
    />
  );
}
