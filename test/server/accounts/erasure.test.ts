import { erasureRoutes } from '@floodlit/league/erasure';
import { expect } from 'vitest';
import { test } from '../support';

const { ownRequest, request, requests, withdraw } = erasureRoutes;

test.for(['member', 'pending', 'rejected', 'admin'])(
  "a %s account's request to be erased reaches the admin once, and can be withdrawn",
  async (who, { server, league, admin }) => {
    const { id: memberId, name, email } = league[who];
    const [caller, other] = [await server.as(league[who]), await server.as(league.rival)];
    const [asked, twin] = await Promise.all([caller.call(request), caller.call(request)]);
    expect(asked).toEqual({ requestedAt: expect.any(String) });
    expect([twin, await caller.call(request), await caller.call(ownRequest)]).toEqual([asked, asked, asked]);
    expect(await admin.call(requests)).toEqual({ requests: [{ memberId, name, email, ...asked }] });
    expect(await other.call(ownRequest)).toEqual({ requestedAt: null });

    await other.call(request);
    await caller.call(withdraw);
    expect(await caller.call(ownRequest)).toEqual({ requestedAt: null });
    expect(await admin.call(requests)).toMatchObject({ requests: [{ memberId: league.rival.id }] });
  },
);
