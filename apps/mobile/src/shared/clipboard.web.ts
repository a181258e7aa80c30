// All that expo-clipboard does here, and its pictures and HTML stay out of the first download.
export const copyText = (text: string) => navigator.clipboard.writeText(text);
