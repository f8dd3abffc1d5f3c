import { Canvas, Circle, Points, type SkPoint } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { TrendPoint } from '../../../domain/statistics/trend';
import type { Size } from '../../../hooks/useMeasuredSize';
import { useColors } from '../../../theme/ColorSchemeContext';

/** The canvas extends this far beyond the plot, so that markers at its edge are not clipped. */
const MARGIN = 8;
const MAX_MARKED_POINT_COUNT = 31;

function getCanvasPoint({ x, y }: TrendPoint, { width, height }: Size): SkPoint {
  return { x: MARGIN + x * width, y: MARGIN + y * height };
}

interface Props {
  points: readonly TrendPoint[];
  selectedPoint: TrendPoint;
  plotSize: Size;
}

export function TrendCanvas({ points, selectedPoint, plotSize }: Props): ReactNode {
  const colors = useColors();
  const canvasPoints = useMemo(
    () => points.map(point => getCanvasPoint(point, plotSize)),
    [points, plotSize],
  );
  const selectedCenter = getCanvasPoint(selectedPoint, plotSize);
  const isSparse = points.length <= MAX_MARKED_POINT_COUNT;
  const strokeProps = {
    points: canvasPoints,
    color: colors.primary,
    style: 'stroke',
    strokeCap: 'round',
  } as const;

  return (
    <View className="absolute" style={{ top: -MARGIN, left: -MARGIN }}>
      <Canvas style={{ width: plotSize.width + 2 * MARGIN, height: plotSize.height + 2 * MARGIN }}>
        <Points {...strokeProps} mode="polygon" strokeWidth={isSparse ? 2.5 : 1.5} />
        {/* The dots tell days of practice from the gaps that the line crosses. */}
        {isSparse && <Points {...strokeProps} mode="points" strokeWidth={5.5} />}
        <Circle c={selectedCenter} r={7} color={colors.background} />
        <Circle c={selectedCenter} r={5} color={colors.primary} />
      </Canvas>
    </View>
  );
}
