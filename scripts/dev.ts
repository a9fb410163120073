import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

/** Starts the development server, then the app, and stops both when either ends. */

const SERVER_URL = 'http://127.0.0.1:8000';
const APP_PORT = 8081;
const POLL_INTERVAL_MS = 200;

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill();
}

function startChild(command: string, commandArguments: string[]): void {
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  children.push(child);
  child.on('exit', (exitCode) => stopChildren(exitCode ?? 0));
  child.on('error', (error) => {
    console.error(`Cannot run "${command}" (${error.message}). The README lists what to install first.`);
    stopChildren(1);
  });
}

function checkServerHealth(): Promise<boolean> {
  return fetch(`${SERVER_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startServerAndApp(): Promise<void> {
  startChild('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev']);
  // A server that cannot start prints the reason and exits, and the app is then not started.
  while (!isStopping && !(await checkServerHealth())) await sleep(POLL_INTERVAL_MS);
  if (isStopping) return;

  // The server has printed its own address.
  console.log(`App preview: http://localhost:${APP_PORT}\n`);
  startChild(process.execPath, [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--dev-client',
    '--port',
    String(APP_PORT),
  ]);
}

process.on('SIGINT', () => stopChildren(0));
process.on('SIGTERM', () => stopChildren(0));
void startServerAndApp();
