import { useColor } from '@repless/ui';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BRAND_MARK } from './brandMarkGeometry';

type BrandMarkProps = { size: number };

export function BrandMark({ size }: BrandMarkProps) {
  const tileColor = useColor('inverse');
  const ringColor = useColor('accent');
  const triangleColor = useColor('on-accent');
  const { ringRadius, ringWidth, arcPath, trianglePath, triangleRounding } = BRAND_MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Rect x={-50} y={-50} width={100} height={100} rx={24} fill={tileColor} />
      <Circle
        r={ringRadius}
        fill="none"
        stroke={ringColor}
        strokeOpacity={0.25}
        strokeWidth={ringWidth}
      />
      <Path
        d={arcPath}
        fill="none"
        stroke={ringColor}
        strokeWidth={ringWidth}
        strokeLinecap="round"
      />
      <Path
        d={trianglePath}
        fill={triangleColor}
        stroke={triangleColor}
        strokeWidth={triangleRounding}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
