export const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700', heavy: '800' } as const;

export type Weight = keyof typeof WEIGHTS;
