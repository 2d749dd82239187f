export function ExclusionSwitch(_props: { exerciseId: string }) {
  return null;
}
