import { createRuntime, type Runtime } from "@/createRuntime";
import type { SqlExecutor } from "@/services/database";
import type { Fetch } from "@/services/network";
import { createDatabase } from "@/storage/createDatabase";

import type { TestServices } from "../createTestServices";

/** A phone whose app can die before any SQL statement or request, also inside a transaction. */
export class KillablePhone {
  killCount = 0;
  private running: { app: Runtime; killed: Promise<void>; isAlive(): boolean } | null = null;
  private callsUntilKill = Infinity;

  constructor(
    readonly services: TestServices,
    readonly connection: SqlExecutor,
    private readonly fetch: Fetch,
  ) {}

  scheduleKill(callCount: number): void {
    this.callsUntilKill = callCount;
  }

  /** Relaunches a killed app first. Resolves to undefined when a kill interrupts `action`. */
  async runAction<Result>(action: (app: Runtime) => Promise<Result>): Promise<Result | void> {
    if (!this.running?.isAlive()) this.running = await this.launchApp();
    return Promise.race([action(this.running.app), this.running.killed]);
  }

  stop(): void {
    this.running?.app.stop();
  }

  private async launchApp(): Promise<NonNullable<KillablePhone["running"]>> {
    this.stop();
    this.callsUntilKill = Infinity;
    // As SQLite does with a dead process's transaction. It fails when none is open.
    await this.connection.executeScript("ROLLBACK").catch(() => undefined);

    let isAlive = true;
    let notifyKilled = (): void => undefined;
    const killed = new Promise<void>((resolve) => (notifyKilled = resolve));

    /** A dead process's calls have no effect and never settle. */
    const guardCall = <Call extends (...parameters: never[]) => Promise<unknown>>(
      call: Call,
    ): Call =>
      ((...parameters) => {
        if (isAlive && (this.callsUntilKill -= 1) < 0) {
          isAlive = false;
          this.killCount += 1;
          notifyKilled();
        }
        return isAlive ? call(...parameters) : new Promise(() => undefined);
      }) as Call;

    const { connection } = this;
    const { network, secureStorage } = this.services;
    const services = {
      ...this.services,
      database: createDatabase({
        executeScript: guardCall(connection.executeScript),
        execute: guardCall(connection.execute),
        selectAll: guardCall(connection.selectAll),
        selectFirst: guardCall(connection.selectFirst),
      }),
      network: { subscribe: network.subscribe, fetch: guardCall(this.fetch) },
      secureStorage: {
        ...secureStorage,
        setItem: guardCall(secureStorage.setItem),
        deleteItem: guardCall(secureStorage.deleteItem),
      },
    };
    const app = await createRuntime(services);
    return { app, killed, isAlive: () => isAlive };
  }
}
