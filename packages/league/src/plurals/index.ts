export const nounFor = (count: number, one: string, many = `${one}s`) => (Math.abs(count) === 1 ? one : many);
