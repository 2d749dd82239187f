export function FavouriteButton(_props: { exerciseId: string; variant: 'surface' | 'plain' }) {
  return null;
}
