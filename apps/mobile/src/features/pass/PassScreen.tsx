import { colors, withAlpha } from '@floodlit/client/theme';
import { permissionsOf } from '@floodlit/league/accounts';
import { clsx } from 'clsx';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';
import { Header, Screen } from '@/shared/frame';
import { LeagueLogo } from '@/shared/LeagueLogo';
import { Rise } from '@/shared/motion';
import { EmptyState, Gradient, Icon, Lamp, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { InstallHint } from '@/features/install';
import { Holder } from './Holder';
import { usePass, type PassDetails } from './usePass';

/** Eight points a module for an ID of usual length, inside the four-module margin that scanners need. */
const QR_SIZE = 168;

function Masthead({ league: { name, logoUrl }, member: { season } }: PassDetails) {
  return (
    <Gradient
      direction="across"
      colors={[withAlpha(colors.green, 0), withAlpha(colors.green, 0.3)]}
      className="flex-row flex-wrap items-center justify-between gap-x-2 bg-lime px-5 py-3"
    >
      <View
        testID="league-mark"
        className={clsx('flex-row items-center gap-2', name && 'shrink grow basis-40')}
      >
        {logoUrl ? (
          <LeagueLogo url={logoUrl} />
        ) : (
          <View className="rounded-xl bg-page p-1.5">
            <Svg aria-hidden width={30} height={30} viewBox="0 0 112 80">
              <Lamp x={0} y={0} />
            </Svg>
          </View>
        )}
        {name ? (
          <View className="flex-1">
            <Text weight="heavy" tone="page">
              {name}
            </Text>
            <Text variant="caption" weight="semibold" tone="page">
              on Floodlit
            </Text>
          </View>
        ) : (
          <Text variant="title" tone="page">
            Floodlit
          </Text>
        )}
      </View>
      <View accessible className="ml-auto shrink items-end">
        <Text variant="caption" weight="semibold" tone="page">
          Season
        </Text>
        <Text weight="heavy" tone="page">
          {season}
        </Text>
      </View>
    </Gradient>
  );
}

function Perforation() {
  return (
    <View aria-hidden className="-mx-3 flex-row items-center gap-2">
      <View className="size-6 rounded-full bg-page" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.muted} strokeWidth={2} strokeDasharray="6 5" />
        </Svg>
      </View>
      <View className="size-6 rounded-full bg-page" />
    </View>
  );
}

function Stub({ memberNo }: { memberNo: string }) {
  return (
    <View className="items-center gap-3 px-4">
      <View
        accessible
        role="img"
        aria-label="QR code of your member ID"
        className="rounded-2xl bg-white p-[32px]"
      >
        <QRCode value={memberNo} size={QR_SIZE} color={colors.black} backgroundColor={colors.white} />
      </View>
      <View accessible className="self-stretch">
        <Text variant="caption" tone="secondary" className="text-center">
          Member ID
        </Text>
        <Text selectable variant="section" className="text-center tracking-[1.5px]">
          {memberNo}
        </Text>
      </View>
    </View>
  );
}

const header = <Header title="Member Pass" />;

const noPass = (
  <Screen header={header}>
    <EmptyState
      icon="qr-code-outline"
      title="No Pass for this account"
      message="A Pass is for players. Yours appears here once you are registered with a club for this season."
    />
  </Screen>
);

export function PassScreen() {
  const pass = usePass();
  const isNarrow = useIsNarrow();
  if (!permissionsOf(pass.member).showPass) return noPass;
  return (
    <Screen header={header}>
      <Rise>
        <View className="overflow-hidden rounded-3xl bg-card">
          <Masthead {...pass} />
          {/* On a small phone the code comes first, so that it scans without scrolling. */}
          <View className={clsx('gap-3 py-5', isNarrow && 'flex-col-reverse')}>
            <Holder {...pass} />
            <Perforation />
            <Stub memberNo={pass.member.memberNo} />
          </View>
        </View>
      </Rise>
      <View className="flex-row items-center justify-center gap-2">
        <Icon name="cloud-done-outline" size={18} tone="secondary" />
        <Text variant="label" tone="secondary" className="shrink">
          Saved on this phone · works offline
        </Text>
      </View>
      <InstallHint />
    </Screen>
  );
}
