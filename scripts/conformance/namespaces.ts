import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);
const liveNamespaces = new Set<string>();

/** Runs a shell script inside `namespace`, and rejects at its first failing command. */
export async function runInNamespace(namespace: string, scriptLines: string[]): Promise<string> {
  const args = ['netns', 'exec', namespace, 'sh', '-ec', scriptLines.join('\n')];
  const { stdout } = await execFileAsync('ip', args, { env: { ...process.env, LC_ALL: 'C' } });
  return stdout;
}

/** Synchronous, so that no exit can come between creating a namespace and recording it. */
export function createNamespace(): string {
  const namespace = `conformance-${randomUUID()}`;
  execFileSync('ip', ['netns', 'add', namespace]);
  liveNamespaces.add(namespace);
  return namespace;
}

export function removeNamespace(namespace: string): void {
  execFileSync('ip', ['netns', 'delete', namespace]);
  liveNamespaces.delete(namespace);
}

export function removeNamespacesOnExit(): void {
  process.on('exit', () => liveNamespaces.forEach(removeNamespace));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
}
