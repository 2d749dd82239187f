export function WorkoutEditorScreen() {
  return null;
}
