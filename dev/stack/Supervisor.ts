import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { describeError } from '@functions/describeError';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;
const SHUTDOWN_TIMEOUT_MS = 10_000;

type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & { environment?: Record<string, string> };

async function stopProcessGroup(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined || child.exitCode !== null || child.signalCode !== null) {
    return;
  }
  const killTimer = setTimeout(() => process.kill(-pid, 'SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  process.kill(-pid, 'SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Owns the child processes of a command and stops all of them when the command ends, fails or is interrupted. */
export class Supervisor {
  private readonly children: ChildProcess[] = [];
  private readonly adoptedProcessIds: number[] = [];
  private isStopping = false;

  static runCommand(command: (supervisor: Supervisor) => Promise<void>): void {
    const supervisor = new Supervisor();
    for (const signal of TERMINATION_SIGNALS) {
      process.on(signal, () => supervisor.exitProcess(INTERRUPTED_EXIT_CODE));
    }
    process.on('uncaughtException', (error) => supervisor.exitProcess(1, error.stack));
    command(supervisor).then(
      () => supervisor.exitProcess(0),
      (error: unknown) => supervisor.exitProcess(1, describeError(error)),
    );
  }

  /** Starts a process that must keep running. Its exit ends the command with `exitMessage`. */
  startServer(command: string, args: string[], options: ProcessOptions & { exitMessage: string }): ChildProcess {
    return this.spawnProcess(command, args, options).on('exit', () => this.exitProcess(1, options.exitMessage));
  }

  /** Runs a process to its end, and rejects unless it succeeds. */
  async runProcess(command: string, args: string[], options: ProcessOptions = {}): Promise<void> {
    const [exitCode] = await once(this.spawnProcess(command, args, options), 'exit');
    if (exitCode !== 0) {
      throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}.`);
    }
  }

  /** Registers a process that a child has detached, and that would outlive that child if it had to be killed. */
  adoptProcess(processId: number): void {
    this.adoptedProcessIds.push(processId);
  }

  async waitForInterrupt(): Promise<void> {
    await once(process, 'SIGINT');
  }

  private spawnProcess(command: string, args: string[], { cwd, stdio, environment }: ProcessOptions): ChildProcess {
    // In its own process group a child receives exactly one SIGINT. A second one makes the Firebase CLI skip its cleanup.
    const child = spawn(command, args, {
      cwd,
      stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, ...environment },
      detached: true,
    });
    this.children.push(child);
    return child;
  }

  private exitProcess(exitCode: number, message?: string): void {
    if (this.isStopping) {
      return;
    }
    this.isStopping = true;
    if (message) {
      console.error(message);
    }
    void this.stopProcesses().then(() => process.exit(exitCode));
  }

  private async stopProcesses(): Promise<void> {
    await Promise.allSettled(this.children.map(stopProcessGroup));
    // process.kill throws for a process that has already ended.
    await Promise.allSettled(this.adoptedProcessIds.map(async (processId) => process.kill(processId, 'SIGKILL')));
  }
}
