export function ExcludedExercisesScreen() {
  return null;
}
