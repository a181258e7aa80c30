const READING_TIME_MS = 3000;

// react-native-web's announcements do nothing, and a live region must be there before its text is.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'log');
region.setAttribute('aria-live', 'polite');
region.className = 'sr-only top-0';

export function announce(message: string) {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = message;
  setTimeout(() => line.remove(), READING_TIME_MS);
}

export function buzz() {
  // Safari can't vibrate, and Chrome refuses until the page has been touched.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate([40, 100, 40]);
}
