import { seededRandom } from '../../dev/seeded-random';
import { rowsOnServer } from '../support/backed-up-farm';
import { inProcessFetch } from '../support/in-process-fetch';
import { Network } from './network';
import { namesIn, Witness } from './witness';

/** One account's farm, its phones, its server and the network between them. */
export class World {
  nowMs = Date.UTC(2026, 9, 15, 12);
  phones = [];
  witness = new Witness();
  /** Each puts the server back to an earlier state. */
  dumps = [];
  putBacks = 0;
  /** Errors that a phone's background work should never have met. */
  faults = [];
  /** `[event, detail]`, in order. */
  trace = [];
  note = (event, detail = '') => void this.trace.push([event, detail]);

  constructor(server, account, seed) {
    Object.assign(this, { server, account, random: seededRandom(seed) });
    this.network = new Network(this, inProcessFetch(server));
    this.directClient = account.clientWith(inProcessFetch(server));
  }

  /** Waits until every phone is idle or waiting on the network, and restarts any app that died. */
  async settle() {
    const { phones, network } = this;
    const activity = () => `${phones.map((phone) => phone.statements)} ${network.open.length}`;
    const isBusy = (phone) => phone.task && !network.isAwaitedBy(phone);
    for (let last; last !== activity() || phones.some(isBusy);) {
      last = activity();
      await new Promise(setImmediate);
    }
    if (this.faults.length > 0) throw this.faults[0];
    for (const phone of phones.filter(({ isDead }) => isDead)) {
      this.note('restart', phone.name);
      await phone.killApp();
      await phone.startApp();
    }
    for (const phone of phones.filter(({ afterTask, task }) => afterTask && !task)) {
      await phone.afterTask();
      phone.afterTask = undefined;
    }
    for (const phone of phones.filter(({ givingUp }) => givingUp)) await this.watchRestore(phone);
  }

  /** Of what the user agreed to give up, only what the restore really drops is released. */
  private async watchRestore(phone) {
    const held = namesIn(await this.look(phone));
    const dropped = [...phone.givingUp].filter((name) => !held.has(name));
    if (dropped.length > 0 || !phone.task) phone.givingUp = undefined;
    if (dropped.length === 0) return;
    this.witness.release(dropped);
    await this.noteSurvivors();
  }

  /** Lets all that is under way run to its end, on a network that loses nothing. */
  async drain() {
    for (await this.settle(); this.network.open.length > 0; await this.settle()) {
      await this.network.move(0);
    }
  }

  /** Looking at a phone must not be what kills its app. */
  async look(phone, read = () => phone.rows()) {
    const { statements, diesAt } = phone;
    phone.diesAt = Infinity;
    const seen = await read();
    Object.assign(phone, { statements, diesAt });
    return seen;
  }

  async noteSurvivors() {
    if (this.witness.released.size === 0) return;
    const copies = [await rowsOnServer(this.server, this.farmId)];
    for (const phone of this.phones) copies.push(await this.look(phone));
    this.witness.noteSurvivors(copies);
  }
}
