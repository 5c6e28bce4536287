/** Brings the focus to the screen or sheet that is now in front. Phones do that by themselves. */
export const focusFront: () => void = () => undefined;
