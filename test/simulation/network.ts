import { cutShort } from '../support/in-process-fetch';

/**
 * Holds every request and reply until the simulation moves it. The server answers one request at a
 * time, so the seed alone decides the order of events.
 */
export class Network {
  /** Calls that a phone is waiting on. Each has a `reply` once the server has answered. */
  open = [];
  /** Requests that nobody waits on any more, and that may still reach the server. */
  strays = [];

  constructor({ random, note }, serverFetch) {
    Object.assign(this, { random, note, serverFetch });
  }

  fetchFor(phone) {
    return (url, init) =>
      new Promise((resolve, reject) => {
        const path = new URL(url).pathname.replace(/\/farms\/[^/]+/, '');
        const fail = () => reject(new Error('No signal'));
        this.open.push({ phone, url, init, resolve, fail, label: `${phone.name} ${path}` });
      });
  }

  isAwaitedBy(phone) {
    return this.open.some((call) => call.phone === phone);
  }

  /** Takes one call a step further, or does it some harm. */
  async move(faultRate) {
    const { random } = this;
    const call = takeAny(random, this.open);
    const faulty = random.chance(faultRate);
    if (!call.reply) {
      if (faulty && random.chance(0.4)) return this.loseRequest(call);
      if (random.chance(faultRate)) this.strays.push({ ...call, event: 'repeated request' });
      call.reply = await this.deliver(call, 'request');
      if (random.chance(0.3)) return void this.open.push({ ...call, late: true });
    }
    if (faulty) return this.loseReply(call);
    if (call.late) this.note('late reply', call.label);
    call.resolve(call.reply);
  }

  async deliverStray() {
    const stray = takeAny(this.random, this.strays);
    await this.deliver(stray, stray.event);
  }

  /** What a phone sent before it died is still on its way. */
  hangUp(phone) {
    for (const call of this.open.filter((each) => each.phone === phone)) {
      if (!call.reply) this.strays.push({ ...call, event: 'late request' });
      call.fail();
    }
    this.open = this.open.filter((call) => call.phone !== phone);
  }

  private async deliver({ url, init, label }, event) {
    const reply = await this.serverFetch(url, init);
    this.note(event, `${label} ${reply.status}`);
    if (reply.status >= 500) throw new Error(`The server failed on ${label}`);
    return reply;
  }

  private loseRequest(call) {
    if (this.random.chance(0.5)) this.strays.push({ ...call, event: 'late request' });
    this.note('lost request', call.label);
    call.fail();
  }

  private async loseReply(call) {
    const cut = this.random.chance(0.3);
    this.note(cut ? 'cut reply' : 'lost reply', call.label);
    if (!cut) return call.fail();
    await cutShort(call.reply, this.random.between(0, 99) / 100).then(call.resolve, call.fail);
  }
}

const takeAny = (random, list) => list.splice(random.between(0, list.length - 1), 1)[0];
