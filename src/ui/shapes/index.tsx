import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { svgProps, type ShapesProps } from './ShapesProps';

export const Shapes = memo(function Shapes(props: ShapesProps): ReactNode {
  return (
    <Svg {...svgProps(props)}>
      {props.paths.map(({ colour, d }, index) => (
        <Path key={index} d={d} fill={colour} />
      ))}
    </Svg>
  );
});
