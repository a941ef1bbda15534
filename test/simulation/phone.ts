import { openFarm } from '@stockbook/device/device';
import { memoryMediaFiles } from '../../dev/node-device/memory-media-files';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { seededRandom } from '../../dev/seeded-random';
import { rowsOnDevice } from '../support/backed-up-farm';
import { faultySqlite } from '../support/faulty-sqlite';
import { watchingOwnChanges } from './own-changes';

/** A phone's storage and clock, which outlast the app that runs on them. */
export class Phone {
  clockErrorMs = 0;
  statements = 0;
  /** The app dies when it has run this many SQLite statements. */
  diesAt = Infinity;
  /** The backup or restore under way. */
  task = undefined;

  constructor(world, name, { image, mediaFiles = memoryMediaFiles() } = {}) {
    Object.assign(this, { world, name, mediaFiles, disk: openNodeSqlite(image) });
    this.randomBytes = seededRandom(world.random.between(0, 2 ** 30)).bytes;
    this.client = world.account.clientWith(world.network.fetchFor(this));
  }

  get isDead() {
    return this.statements > this.diesAt;
  }

  get hasFarm() {
    return this.device.workingSet.farms().length > 0;
  }

  async startApp() {
    this.diesAt = Infinity;
    this.device = await openNodeDevice({
      sqlite: faultySqlite(watchingOwnChanges(this.disk, this), () => {
        this.statements++;
        if (this.isDead) throw new Error('The app has died');
      }),
      mediaFiles: this.mediaFiles,
      now: () => this.world.nowMs + this.clockErrorMs,
      randomBytes: this.randomBytes,
    });
    if (this.hasFarm) await openFarm(this.device, this.world.farmId);
    return this;
  }

  async killApp() {
    this.diesAt = -1;
    this.world.network.hangUp(this);
    while (this.task) {
      await new Promise(setImmediate);
      this.world.network.hangUp(this);
    }
    // As SQLite does on opening a file whose writer died. It objects if none was writing.
    await this.disk.exec('ROLLBACK').catch(() => undefined);
  }

  /** Runs beside the simulation, as far as the network lets it. */
  begin(work) {
    this.task = work()
      .catch((error) => {
        if (!this.isDead && error.name !== 'ApiError') this.world.faults.push(error);
      })
      .finally(() => (this.task = undefined));
  }

  async rows() {
    return this.hasFarm ? rowsOnDevice(this.device, this.world.farmId) : {};
  }
}
