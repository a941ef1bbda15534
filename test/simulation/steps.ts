import { readConflicts } from '@stockbook/device/attention/conflicts';
import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { findUnsent, restoreFarm } from '@stockbook/device/backup/restore-farm';
import { openFarm, readFarm } from '@stockbook/device/device';
import { Refusal, refuse } from '@stockbook/domain/values/refusal';
import { hasCode } from '@stockbook/protocol/api-error';
import { viewStock } from '@stockbook/protocol/view';
import { writeServerFields } from '@stockbook/server/farms/server-fields';
import { memoryMediaFiles } from '../../dev/node-device/memory-media-files';
import { dumpFarm } from '../support/backed-up-farm';
import { diskImage } from '../support/disk-image';
import { checkStatus } from './check-status';
import { Phone } from './phone';
import { STOCK_CHANGES } from './stock-changes';
import { TAG_CHANGES } from './tag-changes';
import { USER_CHANGES } from './user-changes';
import { namesIn } from './witness';

const CHANGES = [...USER_CHANGES, ...STOCK_CHANGES, ...TAG_CHANGES];
const YEAR_MS = 365 * 86_400_000;

/** Each choice is `[name, how often, …]`. */
const pickWeighted = (random, choices) =>
  random.pick(choices.flatMap((choice) => Array(choice[1]).fill(choice)));

const unlessFarmIsMissing = (error) => {
  if (!hasCode(error, 'notFound')) throw error;
};

/** Runs a user's command, and has the witness note whatever it saved, even if the app died in it. */
export async function makeChange(world, phone, [name, , command]) {
  const { random, farmId, witness } = world;
  const { device } = phone;
  const rows = await world.look(phone);
  // Favours a few rows, so that phones often change the same one.
  const among = (list) =>
    list.length > 0
      ? random.pick(random.chance(0.6) ? list.slice(0, 2) : list)
      : refuse('', 'There is nothing to do this to.');
  const at = {
    device,
    farmId,
    random,
    rows,
    words: `Step ${world.trace.length}`,
    pick: (table, suits = () => true) => among(rows[table].filter(suits)),
    async pickConflict() {
      const conflict = among(await readFarm(device, farmId, (farm) => readConflicts(farm, 50)));
      witness.settled.add(conflict.id);
      return conflict;
    },
  };
  let problem;
  try {
    await command(at);
  } catch (error) {
    if (!(error instanceof Refusal) && !phone.isDead) throw error;
    problem = error.message;
  }
  await world.settle();
  const saved = witness.noteSave(rows, await world.look(phone));
  const succeeded = saved.length > 0 || !problem;
  if (succeeded) world.note(name, `${phone.name} ${saved.join(', ')}`);
  else world.note('not saved', `${phone.name} ${name}. ${problem}`);
  return succeeded;
}

async function changeSomething(world, phone) {
  for (let tries = 3; tries > 0 && phone.hasFarm; tries--) {
    if (await makeChange(world, phone, pickWeighted(world.random, CHANGES))) return;
  }
}

export function startBackup(world, phone, automatic = false) {
  world.note('backup', phone.name);
  const { putBacks } = world;
  phone.lastRun = undefined;
  phone.begin(async () => {
    phone.lastRun = await backUpFarm(phone.device, phone.client, world.farmId, { automatic });
    const { error } = phone.lastRun;
    if (!error) phone.putBacksKnown = putBacks;
    if (error && !error.code) throw new Error(`A backup broke on the phone: ${error.message}`);
  });
}

/** The versions that a restore's confirmation counts. */
async function unsentNames(world, phone) {
  const queued = await phone.disk.all('SELECT row_id FROM outbox WHERE refusal IS NULL');
  const ids = new Set(queued.map(({ row_id }) => row_id));
  const tables = Object.entries(await world.look(phone));
  return namesIn(
    Object.fromEntries(
      tables.map(([table, rows]) => [table, rows.filter(({ id }) => ids.has(id))]),
    ),
  );
}

export function startRestore(world, phone, { discard, names } = {}) {
  const { device, client } = phone;
  phone.lastRun = undefined;
  phone.begin(async () => {
    await restoreFarm(device, client, world.farmId, { discard });
    world.note(discard ? 'restore, giving up unsent changes' : 'restore', phone.name);
    phone.confirmation = undefined;
    await openFarm(device, world.farmId);
  });
  phone.givingUp = names;
}

/** The user answers the confirmation in a later step, by when much may have changed. */
function askToRestore(world, phone) {
  let discard;
  phone.begin(async () => (discard = await findUnsent(phone.device, phone.client, world.farmId)));
  phone.afterTask = async () => {
    phone.confirmation = discard && { discard, names: await unsentNames(world, phone) };
  };
}

function startTask(world, phone) {
  const { random } = world;
  if (phone.task) return;
  if (!phone.hasFarm || phone.confirmation) startRestore(world, phone, phone.confirmation);
  else if (random.chance(world.destroysData ? 0.75 : 0.9))
    startBackup(world, phone, random.chance(0.7));
  else if (world.destroysData) askToRestore(world, phone);
  else startRestore(world, phone);
}

async function moveMessages(world) {
  const { network, random } = world;
  for (let moves = random.between(1, 4); moves > 0 && network.open.length > 0; moves--) {
    await network.move(world.faultRate);
    await world.settle();
  }
}

async function putServerBack(world) {
  const index = world.random.between(0, world.dumps.length - 1);
  await world.dumps[index]();
  world.putBacks++;
  world.note('server put back', `to dump ${index}`);
  await world.noteSurvivors();
}

export async function dumpServer(world) {
  world.note('dump', world.dumps.length);
  world.dumps.push(await dumpFarm(world.server, world.farmId));
}

/** As iCloud or Google does. The phone that is set up from it may run beside this one. */
async function takeSystemBackup(world, { name, disk, mediaFiles }) {
  if (!world.destroysData) return;
  const copies = memoryMediaFiles();
  for (const key of await disk.all('SELECT farm_id AS farmId, media_id AS mediaId FROM media')) {
    const bytes = await mediaFiles.read(key);
    if (bytes) await copies.write(key, bytes);
  }
  world.systemBackup = { image: await diskImage(disk), mediaFiles: copies };
  world.note('system backup', name);
}

async function losePhone(world, phone) {
  const { phones } = world;
  if (!world.destroysData || !phones.some((other) => other !== phone && other.hasFarm)) return;
  world.witness.release(namesIn(await world.look(phone)));
  await phone.killApp();
  await phone.disk.close();
  const copied = world.random.chance(0.7) ? world.systemBackup : undefined;
  phones[phones.indexOf(phone)] = await new Phone(world, `${phone.name}′`, copied).startApp();
  world.note(copied ? 'phone lost, and set up from a system backup' : 'phone lost', phone.name);
  await world.noteSurvivors();
}

function setClock(world, phone) {
  phone.clockErrorMs = world.random.pick([-YEAR_MS, 0, YEAR_MS]);
  world.note('clock set', `${phone.name} ${phone.clockErrorMs / YEAR_MS} years out`);
}

/** At once, or some statements into whatever the app does next. */
function doomApp({ random }, phone) {
  phone.diesAt = phone.statements + (random.chance(0.3) ? -1 : random.between(0, 60));
}

async function reportFromXero(world) {
  const { random, server, farmId, witness } = world;
  const { row } = random.pick([...witness.saved.values()].filter((each) => each.row.priceMode));
  const patch = { id: row.id, xeroStatus: 'sent', xeroId: `Invoice ${world.trace.length}` };
  await writeServerFields(server.db, farmId, [patch]).catch(unlessFarmIsMissing);
  world.note('Xero status', row.id);
}

/** This leaves checkpoints on the server, which later backups must keep right. */
async function viewWebsite({ directClient, farmId }, { device }) {
  const address = { params: { farmId }, query: { day: device.today() } };
  await directClient.call(viewStock, address).catch(unlessFarmIsMissing);
}

const STEPS = [
  ['change', 48, changeSomething],
  ['task', 40, startTask],
  ['network', 66, moveMessages],
  ['stray', 8, ({ network }) => network.strays.length > 0 && network.deliverStray()],
  ['clock', 4, setClock],
  ['death', 6, doomApp],
  ['dump', 4, dumpServer],
  ['put back', 3, putServerBack],
  ['system backup', 3, takeSystemBackup],
  ['lose phone', 2, losePhone],
  ['Xero', 2, reportFromXero],
  ['website', 1, viewWebsite],
];

export async function takeStep(world) {
  const { random } = world;
  // Often no time passes at all, so that stamps tie.
  world.nowMs += random.pick([0, 0, 1, 20_000]);
  const [, , step] = pickWeighted(random, STEPS);
  await step(world, random.pick(world.phones));
  await world.settle();
  await checkStatus(world, random.pick(world.phones));
}
