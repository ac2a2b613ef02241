import { mkdir, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import compression from 'compression';
import cors from 'cors';
import { context as createBuildContext } from 'esbuild';
import express from 'express';

import { BUNDLE_OPTIONS } from '../../functions/scripts/bundleOptions';
import {
  APP_PORTS,
  getPorts,
  LOOPBACK,
  type Ports,
  PROJECT_ID,
  type StackName,
} from '../addresses';
import { createMediaRoutes } from '../standIns/mediaRoutes';
import { createOutboxRoutes, type OutboxEntry } from '../standIns/outboxRoutes';
import { writeEmulatorProject } from './emulatorProject';
import { exportApp } from './expo';
import { startHttpServer } from './httpServer';
import { assertPrerequisites } from './preflight';
import { startService } from './service';

interface BackendOptions {
  /** Defaults to the dev entry. */
  functionsEntry?: string;
  settings?: Record<string, string>;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
  onOutboxEntry?: (entry: OutboxEntry) => void;
  onEmulatorLine?: (line: string) => void;
}

/** The emulators and stand-ins of one port range. Its files live in `tmp/<name>`. */
export class Stack {
  readonly ports: Ports;
  readonly directory: string;
  private readonly logFile: string;
  private readonly host: string;
  private readonly cleanups: (() => unknown)[] = [];

  constructor(name: StackName, host: string = LOOPBACK) {
    this.ports = getPorts(APP_PORTS[name]);
    // Not a dot directory: the Functions emulator would ignore rebuilds inside one.
    this.directory = resolve('tmp', name);
    this.logFile = join(this.directory, 'emulators.log');
    this.host = host;
  }

  async startBackend(options: BackendOptions = {}): Promise<void> {
    await assertPrerequisites(Object.values(this.ports), this.host);
    await rm(this.directory, { recursive: true, force: true });
    const settings = options.settings ?? { STAND_IN_PORT: String(this.ports.standIns) };
    await writeEmulatorProject(this.directory, this.ports, this.host, settings);
    await this.bundleFunctions(options);
    await this.startStandIns(options);
    await this.startEmulators(options);
  }

  /** Also builds the dev entry as for release, and serves it with gzip and long-lived caching. */
  async startWithOptimisedApp(): Promise<void> {
    await this.startBackend();
    const outputDirectory = await exportApp('dev/app', 'web', 'dist');
    const app = express()
      .use(compression())
      .get('/', express.static(outputDirectory))
      .use(express.static(outputDirectory, { immutable: true, maxAge: '1y' }));
    this.addCleanup(await startHttpServer(app, this.ports.app, this.host));
  }

  /** Runs `start` and returns a teardown that fails if a function tried to reach another machine. */
  async startForTests(start: () => Promise<void>): Promise<() => Promise<void>> {
    // The JVM's optimising compiler costs a short-lived emulator more time than it saves.
    process.env.JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
    try {
      await start();
    } catch (error) {
      await this.stop();
      throw error;
    }
    return async () => {
      await this.stop();
      await this.assertNoExternalRequests();
    };
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.unshift(cleanup);
  }

  /** Stops everything, in the reverse order of starting. */
  async stop(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0)) await cleanup();
  }

  private async assertNoExternalRequests(): Promise<void> {
    if (
      /External network resource requested|Google API requested/.test(
        await readFile(this.logFile, 'utf8'),
      )
    ) {
      // Vitest reports an error in a global teardown without failing the run.
      process.exitCode = 1;
      throw new Error(`A function requested an external network resource. See ${this.logFile}.`);
    }
  }

  private async bundleFunctions({
    functionsEntry = 'dev/functions/index.ts',
    watch,
  }: BackendOptions): Promise<void> {
    const outfile = join(this.directory, 'functions/lib/index.js');
    const buildContext = await createBuildContext({
      ...BUNDLE_OPTIONS,
      entryPoints: [functionsEntry],
      outfile,
    });
    this.addCleanup(() => buildContext.dispose());
    await buildContext.rebuild();
    if (watch) await buildContext.watch();
  }

  private async startStandIns({ onOutboxEntry }: BackendOptions): Promise<void> {
    const mediaDirectory = join(this.directory, 'media');
    await mkdir(mediaDirectory);
    const app = express()
      .use(cors())
      .use('/outbox', createOutboxRoutes(onOutboxEntry))
      .use('/media', createMediaRoutes(mediaDirectory));
    this.addCleanup(await startHttpServer(app, this.ports.standIns, this.host));
  }

  private async startEmulators({ onEmulatorLine }: BackendOptions): Promise<void> {
    const emulators = startService({
      command: 'firebase',
      args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
      cwd: this.directory,
      env: {
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // The emulator starts a 100 MB worker for each concurrent invocation.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
      },
      logFile: this.logFile,
      readyPattern: /All emulators ready/,
      onLine: onEmulatorLine,
    });
    this.addCleanup(emulators.stop);
    await emulators.ready;
    // The CLI reports "ready" even when the functions have failed to load.
    if (!(await readFile(this.logFile, 'utf8')).includes('Loaded functions definitions')) {
      throw new Error(`The functions failed to load. See ${this.logFile}.`);
    }
  }
}
