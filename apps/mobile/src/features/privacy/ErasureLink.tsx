import { useAction } from '@floodlit/hooks/writes';
import { erasureRoutes } from '@floodlit/league/erasure';
import { useState } from 'react';
import { Sheet } from '@/shared/sheet';
import { Button, Callout, QueryView, Skeleton, Text } from '@/shared/ui';
import { api, useRead } from '@/state';

function ErasureRequest() {
  const request = useRead(erasureRoutes.ownRequest);
  const change = useAction(async (action: 'request' | 'withdraw') => {
    await api.call(erasureRoutes[action]);
    await request.refetch();
  });
  return (
    <QueryView query={request} skeleton={<Skeleton className="h-[52px] rounded-xl" />}>
      {({ requestedAt }) => (
        <>
          {change.failure ? <Callout message={change.failure} /> : null}
          {requestedAt ? (
            <>
              <Callout
                tone="yellow"
                icon="time-outline"
                message="Your request is with the league admin. Your account works until they erase it."
              />
              <Button
                kind="secondary"
                label="Withdraw my request"
                busy={change.busy}
                onPress={() => change.run('withdraw')}
              />
            </>
          ) : (
            <Button
              kind="danger"
              icon="trash-outline"
              label="Ask to be erased"
              busy={change.busy}
              onPress={() => change.run('request')}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

/** For any signed-in account, approved or not. */
export function ErasureLink() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="link" label="Erase my account" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Erase my account" onClose={() => setOpen(false)}>
        <Text tone="secondary">
          The league admin removes your name, e-mail address, photo, member ID, notes and replies for good.
          Matches that you played keep their scores, and list you as a former member.
        </Text>
        <ErasureRequest />
      </Sheet>
    </>
  );
}
