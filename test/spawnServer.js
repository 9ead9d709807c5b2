import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { apiCaller } from './apiCaller.js';

const ROOT = new URL('..', import.meta.url);

async function listeningUrl(stdout) {
  for await (const line of createInterface({ input: stdout })) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  return null;
}

/**
 * Runs a server entry as its own process. Resolves, once it listens, to an `apiCaller` with its
 * `pid`, its `log` stream, and `stop()`, which resolves to the exit code. If it exits instead,
 * rejects with what it printed.
 */
export async function spawnServer(env, entry = 'server/main.js') {
  const child = spawn(process.execPath, [entry], { cwd: ROOT, env: { ...process.env, ...env } });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const complaints = text(child.stderr);

  const url = await listeningUrl(child.stdout);
  if (!url) throw new Error(`Exit code ${await exitCode}: ${await complaints}`);
  child.stdout.resume();

  return {
    ...apiCaller(url),
    pid: child.pid,
    log: child.stdout,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
