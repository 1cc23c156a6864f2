import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { findNearestPoint } from '@/lib/chart/geometry';
import { getBandFill } from '@/lib/chart/series';

/** Draws the result of `buildChartGeometry`, and highlights the point with `selectedId`. */
export default function ChartDrawing({ geometry, selectedId, onSelect, width, height, fontSize }) {
	const palette = usePalette();
	const selectedPoint = geometry.points.find((point) => point.id === selectedId);

	function selectNearestPoint({ nativeEvent }) {
		onSelect(findNearestPoint(geometry.points, nativeEvent.locationX, nativeEvent.locationY).id);
	}

	return (
		<View onStartShouldSetResponder={() => true} onResponderRelease={selectNearestPoint}>
			<Svg width={width} height={height} pointerEvents="none">
				{geometry.bands.map(({ class: bandClass, ...rectangle }) => {
					const { color, opacity } = getBandFill(bandClass, palette);
					return <Rect key={bandClass} {...rectangle} fill={color} fillOpacity={opacity} />;
				})}
				<G fill="none" stroke={palette.foreground} strokeLinecap="round" strokeLinejoin="round">
					{geometry.strokes.map((stroke) => (
						<Path
							key={stroke.key}
							d={stroke.path}
							strokeWidth={stroke.width}
							strokeOpacity={stroke.opacity}
						/>
					))}
				</G>
				{geometry.labels.map(({ text, x, y, anchor }) => (
					<Text key={text} x={x} y={y} textAnchor={anchor} fontSize={fontSize} fill={palette.muted}>
						{text}
					</Text>
				))}
				{selectedPoint && (
					<Circle
						cx={selectedPoint.x}
						cy={selectedPoint.y}
						r={fontSize / 2}
						fill={palette.tint}
						stroke={palette.card}
						strokeWidth={2}
					/>
				)}
			</Svg>
		</View>
	);
}
