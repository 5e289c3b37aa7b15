import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { useKeptPhotoStore } from '../../stores/keptPhotos';
import { KeptPhotoCard } from './KeptPhotoCard';

/** Shows the pages of the wine list that has not been read yet. */
export function ListPhotoTray() {
  const navigation = useNavigation();
  const photoIds = useKeptPhotoStore(state => state.list);
  return photoIds.length === 0 ? null : (
    <KeptPhotoCard
      title={formatCount(photoIds.length, 'list page')}
      photoIds={photoIds}
      discardLabel="Discard this list"
      action={{ label: 'Next', onPress: () => navigation.navigate('ListPhotos') }}
    />
  );
}
