import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

type ListItemFrameProps = { index: number; itemCount: number; children: ReactNode };

/** Makes the items of a virtualised list look like one `ListGroup`. */
export function ListItemFrame({ index, itemCount, children }: ListItemFrameProps) {
  return (
    <View
      className={cn(
        'overflow-hidden border-x border-b border-border border-b-separator bg-surface',
        index === 0 && 'rounded-t-card border-t',
        index === itemCount - 1 && 'rounded-b-card border-b-border',
      )}
    >
      {children}
    </View>
  );
}
