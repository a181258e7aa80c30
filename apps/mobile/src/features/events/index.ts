export { EventsScreen } from './EventsScreen';
export { EventSummary } from './EventSummary';
export { RSVP_TONES, useOwnAnswer } from './answers';
export { useEvents } from './useEvents';
