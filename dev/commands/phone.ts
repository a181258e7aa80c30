import { createRequire } from 'node:module';
import { program } from 'commander';
import { execa } from 'execa';
import { fromRoot } from '../paths';
import { portOption, presentStandIn, runCommand, USUAL_PORT } from './terminal';

// This package can only be required.
const { lanNetwork } = createRequire(import.meta.url)('lan-network') as typeof import('lan-network');

const LOOPBACK = ['127.0.0.1', 'localhost'];

const HOW_TO_OPEN = `Open the QR code below with Expo Go for SDK 57. The stores' Expo Go may be for another SDK,
and then refuses it: https://expo.dev/go has each version.
Or install a local build on a connected phone, and leave this running:
  Android, with the Android SDK   cd dev/app && npx expo run:android --device --no-bundler
  iPhone, with a Mac and Xcode    cd dev/app && APP_ID=org.example.yours npx expo run:ios --device --no-bundler
`;

program
  .name('npm run phone --')
  .description("Runs the stand-in and Expo's dev server for a phone on the same network.")
  .addOption(portOption(USUAL_PORT))
  .option('--host <address>', "this computer's address on the phone's network, if the one found is wrong")
  .action(async (flags: { port: number; host?: string }) => {
    const host = flags.host ?? (await lanNetwork()).address;
    const isLocal = LOOPBACK.includes(host);
    const { url } = await presentStandIn({ mode: 'playing', port: flags.port, env: { HOST: host } });
    console.log(
      isLocal
        ? 'Only this computer can reach that address. For a phone, join its network or add `-- --host ADDRESS`.\n'
        : 'Anyone on this network can reach the stand-in and use its test logins.\n',
    );
    console.log(HOW_TO_OPEN);
    const { exitCode } = await execa('expo', ['start', isLocal ? '--localhost' : '--lan'], {
      cwd: fromRoot('dev/app'),
      env: { EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_NO_TELEMETRY: '1' },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    });
    process.exit(exitCode ?? 1);
  });

await runCommand(program);
