import { deleteFavourite, insertFavourite } from '@/data/local/favourites';
import { writeLocalData, type AppContext } from '../context';
import { assertProActive } from './entitlement';

export function setFavourite(context: AppContext, exerciseId: string, isFavourite: boolean): void {
  assertProActive(context);
  writeLocalData(context, database => {
    if (isFavourite) insertFavourite(database, exerciseId, Date.now());
    else deleteFavourite(database, exerciseId);
  });
}
