import { G, Line, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeContext';
import { type GraphNode, LABEL_LINE_HEIGHT, LABEL_WIDTH } from '../graphLayout';

/** Points right, with its tip at the origin. */
const ARROWHEAD_PATH = 'M1 0 L-9 -4.5 L-9 4.5 Z';

/** The arrow points from the acting order to its target. */
export function GraphEdge({ node: { related, edge, label } }: { node: GraphNode }) {
  const { colors } = useTheme();
  const isSimilar = related.direction === 'similar';
  const [tail, tip] = related.direction === 'incoming' ? [edge.outer, edge.inner] : [edge.inner, edge.outer];
  const angle = (Math.atan2(tip.y - tail.y, tip.x - tail.x) * 180) / Math.PI;
  const labelTop = label.center.y - label.height / 2;

  return (
    <G>
      <Line
        x1={tail.x}
        y1={tail.y}
        x2={tip.x}
        y2={tip.y}
        stroke={colors.mutedMark}
        strokeWidth={1.5}
        strokeDasharray={isSimilar ? '4 4' : undefined}
      />
      {!isSimilar && (
        <Path
          d={ARROWHEAD_PATH}
          fill={colors.mutedText}
          transform={`translate(${tip.x} ${tip.y}) rotate(${angle})`}
        />
      )}
      <Rect
        x={label.center.x - LABEL_WIDTH / 2}
        y={labelTop}
        width={LABEL_WIDTH}
        height={label.height}
        rx={10}
        fill={colors.fill}
      />
      {label.lines.map((line, index) => (
        <Text
          key={index}
          x={label.center.x}
          y={labelTop + 1 + (index + 1) * LABEL_LINE_HEIGHT}
          textAnchor="middle"
          fontSize={11}
          fontWeight="600"
          fill={colors.text}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}
