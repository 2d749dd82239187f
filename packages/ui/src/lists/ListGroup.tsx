import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from '../primitives/Card';

type ListGroupProps = Pick<ViewProps, 'role' | 'aria-label'> & { children: ReactNode };

/** A card of rows with a separator between each two direct children. */
export function ListGroup({ children, ...props }: ListGroupProps) {
  return (
    <Card className="overflow-hidden p-0" {...props}>
      {/* The negative margin clips the first row's separator. */}
      <View className="-mt-px">
        {Children.map(
          children,
          row => row && <View className="border-t border-separator">{row}</View>,
        )}
      </View>
    </Card>
  );
}
