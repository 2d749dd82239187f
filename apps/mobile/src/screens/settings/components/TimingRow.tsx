export function TimingRow() {
  return null;
}
