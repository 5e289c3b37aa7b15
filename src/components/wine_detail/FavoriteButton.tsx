import { useFavoriteToggle } from '../../hooks/useFavorites';
import { IconButton } from '../common/IconButton';

export function FavoriteButton({ wineId }: { wineId: string }) {
  const { isFavorite, toggleFavorite } = useFavoriteToggle(wineId);
  return (
    <IconButton
      label="Favorite"
      role="checkbox"
      aria-checked={isFavorite}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'errorText' : 'heading'}
      onPress={toggleFavorite}
    />
  );
}
