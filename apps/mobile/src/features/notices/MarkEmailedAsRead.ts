import { useEffect, useEffectEvent } from 'react';
import { markRead, useNotices } from './useNotices';

/** An e-mail's link names its newest notice. This marks that one as read, and older ones with the same link. */
export function MarkEmailedAsRead({ noticeId }: { noticeId: string }) {
  const notices = useNotices().data?.notices ?? [];
  const named = notices.find(({ id }) => id === noticeId);
  const onListed = useEffectEvent(() => {
    if (named) markRead(notices.slice(notices.indexOf(named)).filter(({ link }) => link === named.link));
  });
  useEffect(() => onListed(), [named?.id]);
  return null;
}
