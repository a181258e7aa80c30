import { homeScreenWith } from '@/features/home';
import { later } from '../later';
import { Preloader } from '../Preloader';

const AlertsOffer = later('AlertsOffer');

export const homeScreen = homeScreenWith({
  QuietDayCards: later('QuietDayCards'),
  // It shows on a match night too, when no download may hold up a score.
  alertsOffer: (
    <Preloader>
      <AlertsOffer />
    </Preloader>
  ),
});
