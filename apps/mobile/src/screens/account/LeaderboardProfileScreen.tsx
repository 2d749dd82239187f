export function LeaderboardProfileScreen() {
  return null;
}
