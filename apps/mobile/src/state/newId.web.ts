// All that expo-crypto does here, and its ciphers stay out of the first download.
export const newId = () => crypto.randomUUID();
