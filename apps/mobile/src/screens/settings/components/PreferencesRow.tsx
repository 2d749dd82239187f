export function PreferencesRow() {
  return null;
}
