import { homeScreenWith } from '@/features/home';
import { later } from '../later';
import { Preloader } from '../Preloader';

const optional = { isOptional: true };
const AlertsOffer = later('AlertsOffer');
const CanYouPlay = later('CanYouPlay', optional);
const PinnedAnnouncements = later('PinnedAnnouncements', optional);
const UnreadBadge = later('UnreadBadge', optional);

export const homeScreen = homeScreenWith({
  QuietDayCards: later('QuietDayCards'),
  // These show on a match night too, when no download may hold up a score.
  unreadBadge: (onCount) => (
    <Preloader>
      <UnreadBadge onCount={onCount} />
    </Preloader>
  ),
  pinned: (isQuiet) => (
    <Preloader atOnce={isQuiet}>
      <PinnedAnnouncements />
    </Preloader>
  ),
  canYouPlay: (match, isQuiet) => (
    <Preloader atOnce={isQuiet}>
      <CanYouPlay match={match} />
    </Preloader>
  ),
  alertsOffer: (
    <Preloader>
      <AlertsOffer />
    </Preloader>
  ),
});
