/** The browser's font size setting, which pixel sizes would otherwise ignore. */
export const ownTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
