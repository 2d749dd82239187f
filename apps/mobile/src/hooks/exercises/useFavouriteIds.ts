import { getFavouriteIds } from '@/data/local/favourites';
import { useLocalQuery } from '../app/useLocalQuery';

export function useFavouriteIds(): ReadonlySet<string> {
  return useLocalQuery(['favouriteIds'], getFavouriteIds);
}
