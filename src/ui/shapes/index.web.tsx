import { memo, type ReactNode } from 'react';
import { svgProps, type ShapesProps } from './ShapesProps';

/** Plain elements, since react-native-svg's wrapper costs several times as much for each path. */
export const Shapes = memo(function Shapes(props: ShapesProps): ReactNode {
  return (
    <svg {...svgProps(props)} shapeRendering="crispEdges">
      {props.paths.map(({ colour, d }, index) => (
        <path key={index} d={d} fill={colour} />
      ))}
    </svg>
  );
});
