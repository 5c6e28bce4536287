import { memo, type ReactNode } from 'react';
import { emblems, type EmblemName } from '@/art/emblems';
import { icons, type IconName } from '@/art/icons';
import { PixelArt } from './PixelArt';
import { colours, sizes, type Colour } from './tokens';

interface Drawn {
  scale?: number;
  label?: string;
}

/** A sign in one colour, 24 points at the usual scale. */
export const Icon = memo(function Icon({
  name,
  colour = 'text',
  scale = sizes.pixel,
  label,
}: Drawn & { name: IconName; colour?: Colour }): ReactNode {
  return (
    <PixelArt grid={icons[name]} scale={scale} inks={{ '#': colours[colour] }} label={label} />
  );
});

/** A small picture in full colour, 32 points at the usual scale. */
export function Emblem({
  name,
  scale = sizes.pixel,
  label,
}: Drawn & { name: EmblemName }): ReactNode {
  return <PixelArt grid={emblems[name]} scale={scale} label={label} />;
}
