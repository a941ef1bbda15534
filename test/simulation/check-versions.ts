import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { SERVER_OWNED_FIELDS } from '@stockbook/domain/model/record';
import { groupBy } from '@stockbook/domain/values/group-by';
import { currentVersions, isBareTag, namesOf, pastVersions } from './witness';

const without = (row, fields) =>
  Object.fromEntries(Object.entries(row).filter(([field]) => !fields.includes(field)));

const asSaved = (row) => without(row, ['seen', ...SERVER_OWNED_FIELDS]);

const meaning = (row) => ({
  ...without(asSaved(row), ['updatedAt', 'updatedBy']),
  deletedAt: 'deletedAt' in row,
  reconciledAt: 'reconciledAt' in row,
});

const keptAs = (outcome, rows) =>
  pastVersions(rows).filter(({ revision }) => revision.outcome === outcome);

function checkNothingDoubled({ saved }, rows) {
  for (const { name, row } of [...currentVersions(rows), ...pastVersions(rows)]) {
    assert(saved.has(name), `Nobody saved ${name}`);
    assert.deepEqual(asSaved(row), asSaved(saved.get(name).row), `Altered: ${name}`);
  }
  const references = rows.transactions.map(({ reference, product }) => reference ?? product);
  assert.equal(new Set(references).size, references.length, 'Doubled: a record');
  const conflicts = keptAs('conflict', rows);
  assert.equal(namesOf(conflicts).size, conflicts.length, 'Doubled: a conflict');
}

function checkNothingLost({ saved, released, forfeited }, rows) {
  const standing = namesOf([...currentVersions(rows), ...keptAs('conflict', rows)]);
  const inHistory = namesOf(keptAs('replaced', rows));
  const replaced = namesOf([...saved.values()].flatMap(({ madeFrom }) => madeFrom ?? []));
  for (const name of saved.keys()) {
    if (standing.has(name) || forfeited.has(name) || isBareTag(saved.get(name))) continue;
    assert(inHistory.has(name), `Lost: ${name}`);
    // A phone that is lost may take with it the only word that this version lost a conflict.
    assert(replaced.has(name) || released.has(name), `Replaced unseen: ${name}`);
  }
}

/** A conflict leaves "Needs attention" only by a user's tap, or if another version said the same. */
function checkConflictsShown({ saved, settled }, rows, shownIds) {
  const current = namesOf(currentVersions(rows));
  for (const { name, row, revision } of keptAs('conflict', rows)) {
    if (shownIds.includes(revision.id) || settled.has(revision.id) || current.has(name)) continue;
    const hasTwin = [...saved.values()].some(
      (other) => other.name !== name && isDeepStrictEqual(meaning(other.row), meaning(row)),
    );
    assert(hasTwin, `Hidden conflict: ${name}`);
  }
}

function checkWinners({ saved, forfeited }, rows) {
  const versionsOf = groupBy([...saved.values()], ({ rowName }) => rowName);
  for (const { name, row, rowName } of currentVersions(rows)) {
    const versions = versionsOf.get(rowName);
    if (versions.some((each) => forfeited.has(each.name))) continue;
    if (!versions.some((each) => each.row.reconciledAt)) {
      const latest = Math.max(...versions.map((each) => each.row.updatedAt));
      assert.equal(row.updatedAt, latest, `Beat a later version: ${name}`);
    } else if (!versions.some(({ madeFrom }) => madeFrom?.row.reconciledAt)) {
      assert(row.reconciledAt, `Undid a reconciliation unseen: ${name}`);
    }
    const correction = versions.find(({ madeFrom }) => madeFrom?.name === name);
    assert(!correction, `Buried correction: ${correction?.name}`);
  }
}

/** Holds the rows that every copy has come to against what the users saved. */
export function checkVersions(witness, rows, shownConflictIds) {
  checkNothingDoubled(witness, rows);
  checkNothingLost(witness, rows);
  checkConflictsShown(witness, rows, shownConflictIds);
  checkWinners(witness, rows);
}
