// React Native for Web always reports 1, whatever the browser's text size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;
