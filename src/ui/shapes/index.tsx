import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { svgProps, type ShapesProps } from './ShapesProps';

export const Shapes = memo(function Shapes(props: ShapesProps): ReactNode {
  const svg = svgProps(props);
  // The library cuts a size down to whole points, which would take the art off its grid.
  const style = { ...svg.style, minWidth: svg.width, minHeight: svg.height };
  return (
    <Svg {...svg} style={style} accessible={Boolean(props.label)}>
      {props.paths.map(({ colour, d }, index) => (
        <Path key={index} d={d} fill={colour} />
      ))}
    </Svg>
  );
});
