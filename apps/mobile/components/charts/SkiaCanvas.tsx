// The only module that imports Skia. On the web it is loaded late, so that no figure waits for it.
import { Canvas, Circle, Points, Rect } from '@shopify/react-native-skia';
import type { Shape, Size } from './geometry';

function Drawn({ shape }: { shape: Shape }) {
  const { color } = shape;
  if (shape.type === 'dot') return <Circle cx={shape.at.x} cy={shape.at.y} r={shape.radius} color={color} />;
  if (shape.type === 'bar')
    return <Rect {...shape.at} width={shape.width} height={shape.height} color={color} />;
  return (
    <Points mode="polygon" points={shape.points} style="stroke" strokeWidth={shape.width} color={color} />
  );
}

export default function SkiaCanvas({ shapes, size }: { shapes: Shape[]; size: Size }) {
  return (
    <Canvas style={size}>
      {shapes.map((shape, index) => (
        <Drawn key={index} shape={shape} />
      ))}
    </Canvas>
  );
}
