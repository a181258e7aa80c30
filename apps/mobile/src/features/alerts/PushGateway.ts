import type { MatchAlert } from '@floodlit/league/alerts';
import { createContext } from 'react';

/** `arrived` leaves the alert for the app to show. After `shown` or `tapped`, it gets no banner. */
type PushHandler = (alert: MatchAlert, outcome: 'arrived' | 'shown' | 'tapped') => void;

/** What a build supplies so that alerts can show outside the app. See docs/alerts.md. */
export interface PushGateway {
  /** Asks for permission if that is undecided. Gives this device's token, or null if it is denied. */
  register(): Promise<string | null>;
  /** Gives the function that stops listening. */
  onReceive(handler: PushHandler): () => void;
  /** Opens the system's notification settings, or rejects with a message that says where they are. */
  openSettings(): Promise<void>;
}

export const PushGatewayContext = createContext<PushGateway | undefined>(undefined);
