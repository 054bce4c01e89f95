/** The width of a digit in the display font, plus a margin, as a fraction of the font size. */
const DIGIT_WIDTH = 0.56;

/** The font size, up to `maxSize`, at which `figure` fits on one line of `width`. */
export function getFigureSize(figure: string, width: number, maxSize: number): number {
  return Math.min(maxSize, width / (figure.length * DIGIT_WIDTH));
}
