export interface Layout {
  width: number;
  height: number;
  /** Center and edge length of the subject. */
  subject: {x: number; y: number; size: number};
  horizonY: number;
  namePlateY: number;
  maxLineCount: number;
}

// The app crops art to x 171–684 and y 68–644. The subject is inside, all lettering outside.
export const PORTRAIT_LAYOUT: Layout = {
  width: 744,
  height: 1039,
  subject: {x: 412, y: 342, size: 410},
  horizonY: 520,
  namePlateY: 690,
  maxLineCount: 4,
};

export const LANDSCAPE_LAYOUT: Layout = {
  width: 1039,
  height: 744,
  subject: {x: 520, y: 262, size: 360},
  horizonY: 350,
  namePlateY: 486,
  maxLineCount: 2,
};
