import { View, type ViewProps } from 'react-native';
import { cn } from 'tailwind-variants';
import { DarkScope } from '../theme/DarkScope';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('rounded-card border border-border bg-surface p-4', className)}
      {...props}
    />
  );
}

/** The one dark card of a screen. Its children use the dark theme. */
export function HeroCard({ className, children, ...props }: ViewProps) {
  return (
    <View className={cn('rounded-hero bg-inverse p-5 shadow-lg', className)} {...props}>
      <DarkScope>{children}</DarkScope>
    </View>
  );
}
