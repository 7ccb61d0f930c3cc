export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 12;
export const OUTLINE = 1.5;
export const TOUCH_TARGET = 44;
/** Wider lines of text and bars are hard to follow on a tablet. */
export const READING_WIDTH = 720;
/** Labels in a chart have fixed room. Its figures are also given in text. */
export const CHART_TEXT_SCALE = 1.2;
/** The file's name and its PostScript name, so both phones find it. */
export const DISPLAY_FONT = 'Bitter-Bold';
