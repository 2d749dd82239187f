import { deleteAllRows } from '@/data/local/erase';
import { revokeToken } from '../account/account';
import { writeLocalData, type AppContext } from '../context';

/** Returns the app to its first launch. The leaderboard account stays on the server. */
export async function eraseLocalData(context: AppContext): Promise<void> {
  await context.reminders.cancelReminder();
  await revokeToken(context);
  await context.tokenStorage.deleteToken();
  writeLocalData(context, deleteAllRows);
}
