export function PreferencesSheet(_props: {
  blockedLevel?: 'beginner' | 'advanced';
  onClose: () => void;
}) {
  return null;
}
