/** Phones scale text by themselves. */
export const TEXT_SCALE: number = 1;
