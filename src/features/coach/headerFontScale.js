/** The font scale limit of the labels that share one row of a fixed header. */
export const MAX_HEADER_FONT_SCALE = 1.3;
