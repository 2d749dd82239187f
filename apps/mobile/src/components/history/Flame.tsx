import { useColor } from '@repless/ui';
import Svg, { Path } from 'react-native-svg';

const OUTER_PATH =
  'M52 2C50 18 58 27 68 37C77 46 85 55 85 67C85 85 69 98 50 98C31 98 15 85 15 66C15 53 22 43 31 36C31 44 34 50 40 52C35 33 39 14 52 2Z';
const INNER_PATH =
  'M50 52C54 62 67 68 67 79C67 88 59 94 50 94C41 94 33 88 33 79C33 68 46 62 50 52Z';

type FlameProps = { size: number; isLit: boolean };

export function Flame({ size, isLit }: FlameProps) {
  const outerColor = useColor(isLit ? 'accent' : 'outline');
  const innerColor = useColor(isLit ? 'highlight' : 'inset');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={OUTER_PATH} fill={outerColor} />
      <Path d={INNER_PATH} fill={innerColor} />
    </Svg>
  );
}
