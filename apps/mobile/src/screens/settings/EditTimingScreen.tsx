export function EditTimingScreen() {
  return null;
}
