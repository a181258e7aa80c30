import type { ColorName } from '@floodlit/client/theme';
import type { NoticeKind } from '@floodlit/league/notices';
import type { IconName } from '@/shared/ui';

export const NOTICE_LOOKS: Record<NoticeKind, { icon: IconName; tone: ColorName }> = {
  announcement: { icon: 'megaphone-outline', tone: 'cyan' },
  matchMoved: { icon: 'calendar-outline', tone: 'yellow' },
  matchCalledOff: { icon: 'close-circle-outline', tone: 'redText' },
  eventChanged: { icon: 'ticket-outline', tone: 'yellow' },
  replyWanted: { icon: 'help-circle-outline', tone: 'cyan' },
  picked: { icon: 'shirt-outline', tone: 'lime' },
  banned: { icon: 'ban-outline', tone: 'redText' },
  fantasyDeadline: { icon: 'hourglass-outline', tone: 'green' },
  starterOut: { icon: 'person-remove-outline', tone: 'redText' },
  lineupOverdue: { icon: 'clipboard-outline', tone: 'yellow' },
  signatureOverdue: { icon: 'create-outline', tone: 'yellow' },
  signatureCleared: { icon: 'refresh-outline', tone: 'yellow' },
  playerLeft: { icon: 'exit-outline', tone: 'secondary' },
};
