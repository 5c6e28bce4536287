/** Props that let the space bar press a control. Phones do that by themselves. */
export const spaceBarPresses: (press: () => void) => object = () => ({});
