import { logFailure } from '@floodlit/client/log';
import { AlertKind, alertRoutes } from '@floodlit/league/alerts';
import { use, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { alertInbox, api, useIsOffline, useRead } from '@/state';
import { PushGatewayContext, type PushGateway } from './PushGateway';

/** `token` is undefined until the gateway has been asked, and null while permission is denied. */
const useDevice = create<{ token?: string | null }>(() => ({}));

const register = (gateway: PushGateway) =>
  gateway.register().then((token) => {
    useDevice.setState({ token });
    alertInbox.setDenied(token === null);
  }, logFailure('Registering for alerts'));

/** While `isWanted`, asks the gateway for a token, and again after each visit to the system's settings. */
export function usePushPermission(isWanted: boolean) {
  const gateway = use(PushGatewayContext);
  const { token } = useDevice();

  useEffect(() => {
    if (!gateway || !isWanted) return;
    void register(gateway);
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void register(gateway);
    });
    return () => returning.remove();
  }, [gateway, isWanted]);

  return {
    token,
    hasGateway: gateway !== undefined,
    openSettings: () => gateway?.openSettings().finally(() => void register(gateway)),
  };
}

/** Keeps the server's token and the banners in step with the system's permission. Nobody is asked until they want alerts. */
export function PushTokenKeeper() {
  const { data: prefs } = useRead(alertRoutes.prefs);
  const { token, hasGateway } = usePushPermission(AlertKind.options.some((kind) => prefs?.[kind]));
  const canSave = !useIsOffline() && prefs !== undefined;

  const save = useEffectEvent((pushToken: string | null) => {
    if (pushToken !== prefs?.pushToken)
      api.call(alertRoutes.setPrefs, { body: { pushToken } }).catch(logFailure('Saving the push token'));
  });
  useEffect(() => {
    if (canSave && token !== undefined) save(token);
  }, [canSave, token]);
  useEffect(() => {
    // A build that has dropped its gateway could never lift a saved denial.
    if (!hasGateway) alertInbox.setDenied(false);
  }, [hasGateway]);
  useEffect(() => () => useDevice.setState({ token: undefined }), []);
  return null;
}
