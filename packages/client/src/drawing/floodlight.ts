/** The floodlight's head, 112 by 80. */
export const LAMP = {
  frame: { x: 4, y: 4, width: 104, height: 72, rx: 19, strokeWidth: 7 },
  bulbs: [27, 53].flatMap((cy) => [29, 56, 83].map((cx) => ({ cx, cy, r: 10 }))),
};

/** How a beam fades from top to bottom. */
export const beamStops = (strength: number) => [
  { offset: 0, stopOpacity: strength },
  { offset: 0.5, stopOpacity: strength * 0.36 },
  { offset: 1, stopOpacity: 0 },
];

export const LOGO = {
  viewBox: '0 0 170 170',
  lamp: { x: 29, y: 0 },
  beam: { outline: 'M42 88h86l42 82H0z', strength: 0.85 },
};

/** The lamp over a pitch, 390 by 380. Its beam runs 30 past each side. */
export const LIT_PITCH = {
  lamp: { x: 139, y: 32 },
  beam: { outline: 'M148 118h94l178 258H-30z', strength: 0.5 },
  lines: 'M82 288h226l51 65H31zM195 288v65M72 301h41l-22 36H44M318 301h-41l22 36h47',
  centreCircle: { cx: 195, cy: 318, rx: 37, ry: 13 },
};
