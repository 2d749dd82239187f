export function MyWorkouts() {
  return null;
}
