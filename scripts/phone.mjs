// `npm run phone [-- ADDRESS]`: the demo and Expo's development server, for a phone on the same network.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { ROOT } from './build/root.mjs';
import { installIfStale } from './install.mjs';
import { privateAddresses } from './phone/addresses.mjs';
import { runBeside } from './phone/run-beside.mjs';

const [address, ...others] = process.argv[2] ? [process.argv[2]] : privateAddresses(networkInterfaces());
if (!address) {
  console.error(
    "This machine is on no private network. Join the phone's Wi-Fi, or run: npm run phone -- ADDRESS",
  );
  process.exit(1);
}
if (others.length > 0)
  console.log(`Using ${address}. If the phone cannot reach it: npm run phone -- ${others.join(' or ')}`);

installIfStale();
console.log(
  'The QR code opens in a development build, not in Expo Go. To install one, plug the phone in and run, in frontend/:\n' +
    '  npx expo run:android --device --no-bundler   or   npx expo run:ios --device --no-bundler',
);
const app = path.join(ROOT, 'frontend');
const expo = createRequire(path.join(app, 'package.json')).resolve('expo/bin/cli');

process.exitCode = await runBeside([path.join(ROOT, 'scripts/cli.mjs'), 'demo', '--host', address], (url) =>
  spawn(process.execPath, [expo, 'start', '--dev-client', '--offline'], {
    cwd: app,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
  }),
);
