/** Money is kept and added in whole tenths; the API and the screens speak decimals. */
export const toTenths = (amount: number) => Math.round(amount * 10);

export const fromTenths = (tenths: number) => tenths / 10;

export const MIN_PRICE_TENTHS = 40;

export const MAX_PRICE_TENTHS = 150;

/** "9.5", "100.0" or "−0.5". */
export const decimalLabel = (amount: number) => amount.toFixed(1).replace('-', '−');
