import { Skeleton as HeroSkeleton } from 'heroui-native/skeleton';
import { cn } from 'tailwind-variants';

type SkeletonProps = { className: string };

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ className }: SkeletonProps) {
  return <HeroSkeleton variant="pulse" className={cn('rounded-tile bg-inset', className)} />;
}
