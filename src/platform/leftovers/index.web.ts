/** A browser reads a picked file where it lies. */
export function clearLeftoversSoon(): void {}
