/** Follows the browser's font size setting. */
export const TEXT_SCALE: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
