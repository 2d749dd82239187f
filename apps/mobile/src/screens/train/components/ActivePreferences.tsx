export function ActivePreferences() {
  return null;
}
