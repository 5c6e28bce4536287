export interface ShapesProps {
  paths: readonly { colour: string; d: string }[];
  /** In the drawing's own pixels. */
  width: number;
  height: number;
  /** Rows of the drawing to leave out above. */
  top?: number;
  /** Points to a pixel. */
  pixel: number;
  /** Without one it is decoration, and screen readers skip it. */
  label?: string;
}

interface SvgProps {
  width: number;
  height: number;
  viewBox: string;
  style: { flexShrink: 0 };
  role?: 'img';
  'aria-label'?: string;
  'aria-hidden'?: true;
}

export function svgProps({ width, height, top = 0, pixel, label }: ShapesProps): SvgProps {
  const spoken = label
    ? ({ role: 'img', 'aria-label': label } as const)
    : ({ 'aria-hidden': true } as const);
  return {
    width: width * pixel,
    height: height * pixel,
    viewBox: `0 ${top} ${width} ${height}`,
    style: { flexShrink: 0 },
    ...spoken,
  };
}
