import { homeScreenWith } from '@/features/home';
import { later } from '../later';
import { Preloader } from '../Preloader';

const AlertsOffer = later('AlertsOffer');
const CanYouPlay = later('CanYouPlay', { isOptional: true });

export const homeScreen = homeScreenWith({
  QuietDayCards: later('QuietDayCards'),
  // These show on a match night too, when no download may hold up a score.
  canYouPlay: (match, isQuiet) =>
    isQuiet ? (
      <CanYouPlay match={match} />
    ) : (
      <Preloader>
        <CanYouPlay match={match} />
      </Preloader>
    ),
  alertsOffer: (
    <Preloader>
      <AlertsOffer />
    </Preloader>
  ),
});
