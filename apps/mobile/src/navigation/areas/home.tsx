import { homeScreenWith } from '@/features/home';
import { later, OnceDownloaded } from '../later';
import { Preloader } from '../Preloader';

const optional = { isOptional: true };
const AlertsOffer = later('AlertsOffer');
const CanYouPlay = later('CanYouPlay', optional);
const FantasyCard = later('FantasyCard', optional);
const NewestPinned = later('NewestPinned', optional);
const UnreadBadge = later('UnreadBadge', optional);

export const homeScreen = homeScreenWith({
  QuietDayCards: later('QuietDayCards'),
  // These show on a match night too, when no download may hold up a score.
  unreadBadge: (onCount) => (
    <OnceDownloaded>
      <UnreadBadge onCount={onCount} />
    </OnceDownloaded>
  ),
  pinned: (isQuiet) => (
    <OnceDownloaded atOnce={isQuiet}>
      <NewestPinned />
    </OnceDownloaded>
  ),
  canYouPlay: (match, isQuiet) => (
    <OnceDownloaded atOnce={isQuiet}>
      <CanYouPlay match={match} />
    </OnceDownloaded>
  ),
  fantasy: (isQuiet) => (
    <OnceDownloaded atOnce={isQuiet}>
      <FantasyCard isQuiet={isQuiet} />
    </OnceDownloaded>
  ),
  alertsOffer: (
    <Preloader>
      <AlertsOffer />
    </Preloader>
  ),
});
