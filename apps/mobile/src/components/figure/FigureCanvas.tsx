import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type FigureCanvasProps = {
  size: number;
  viewBox: string;
  isMirrored?: boolean;
  testID: string;
  children: ReactNode;
};

/** Square SVG surface that screen readers and touches skip. */
export function FigureCanvas({ size, viewBox, isMirrored, testID, children }: FigureCanvasProps) {
  return (
    <View
      aria-hidden
      testID={testID}
      style={{
        width: size,
        height: size,
        pointerEvents: 'none',
        transform: [{ scaleX: isMirrored ? -1 : 1 }],
      }}
    >
      <Svg width={size} height={size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
