import { Circle, G, Text } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeContext';
import { CENTER_RADIUS, NODE_RADIUS, type Point } from '../graphLayout';

interface Props {
  variant: keyof typeof VARIANTS;
  center: Point;
  eoNumber: number | null;
  caption: string;
}

const VARIANTS = {
  current: {
    radius: CENTER_RADIUS,
    fontSize: 17,
    fill: 'brand',
    stroke: 'brand',
    text: 'onBrand',
    subtext: 'onBrand',
  },
  related: {
    radius: NODE_RADIUS,
    fontSize: 13,
    fill: 'fill',
    stroke: 'brand',
    text: 'text',
    subtext: 'mutedText',
  },
  external: {
    radius: NODE_RADIUS,
    fontSize: 13,
    fill: 'surface',
    stroke: 'mutedMark',
    text: 'text',
    subtext: 'mutedText',
  },
} as const;

export function GraphCircle({ variant, center: { x, y }, eoNumber, caption }: Props) {
  const { colors } = useTheme();
  const { radius, fontSize, fill, stroke, text, subtext } = VARIANTS[variant];

  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={colors[fill]}
        stroke={colors[stroke]}
        strokeWidth={1.5}
        strokeDasharray={variant === 'external' ? '3 3' : undefined}
      />
      <Text x={x} y={y} textAnchor="middle" fontSize={fontSize} fontWeight="700" fill={colors[text]}>
        {eoNumber ?? '—'}
      </Text>
      <Text
        x={x}
        y={y + fontSize - 1}
        textAnchor="middle"
        fontSize={10}
        fontWeight="500"
        fill={colors[subtext]}
      >
        {caption}
      </Text>
    </G>
  );
}
