import { spawn } from 'node:child_process';
import { EXPO_CLI_PATH, OFFLINE_VARIABLES } from './expoCli';

const phonePort = process.env.PHONE_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8090';
const previewUrl = `http://localhost:${previewPort}`;
const env = { ...process.env, ...OFFLINE_VARIABLES };

const previewServer = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--localhost', '--port', previewPort],
  { cwd: 'preview', env, stdio: ['ignore', 'pipe', 'inherit'] },
);
// Expo prints its QR code only on a terminal, so this server inherits it.
const phoneServer = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', phonePort], {
  env,
  stdio: 'inherit',
});

function stopServers(): void {
  previewServer.kill();
  phoneServer.kill();
}

previewServer.stdout.on('data', (chunk) => {
  process.stdout.write(String(chunk).replace(/^(?=.)/gm, '[preview] '));
});
for (const server of [previewServer, phoneServer]) {
  server.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);

console.log(`Preview in a browser:  ${previewUrl}`);
console.log(`With a sample family:  ${previewUrl}/?scenario=typical\n`);
