import assert from 'node:assert/strict';

function versionOf(table, row) {
  const rowName = `${table}/${row.id}`;
  return { row, rowName, name: `${rowName} at ${row.updatedAt} by ${row.updatedBy}` };
}

/** The current version of every row that a user can save. */
export const currentVersions = (rows) =>
  Object.entries(rows).flatMap(([table, list]) =>
    table === 'revisions' ? [] : list.map((row) => versionOf(table, row)),
  );

export const pastVersions = ({ revisions = [] }) =>
  revisions.map((revision) => ({ ...versionOf(revision.rowTable, revision.version), revision }));

export const isBareTag = ({ row }) => row.updatedAt === 0;

export const namesOf = (versions) => new Set(versions.map(({ name }) => name));

export const namesIn = (rows) => namesOf([...currentVersions(rows), ...pastVersions(rows)]);

/**
 * What the users did, as seen over their shoulders. It learns what each version was made from by
 * looking at the phone before and after, and never trusts the sync's own `seen` marks.
 */
export class Witness {
  /** Every version, by name, with the one that it was `madeFrom`. */
  saved = new Map();
  /** The conflicts that a user has dealt with. */
  settled = new Set();
  /** Versions that were on a phone which was lost, or whose user chose to give them up. */
  released = new Set();
  /** Released versions that were then nowhere else either. Only these may be missing. */
  forfeited = new Set();

  /** Gives the names of the new versions. */
  noteSave(before, after) {
    const earlier = new Map(currentVersions(before).map(({ rowName, name }) => [rowName, name]));
    // One save changes a record twice if it lists an animal that has since been merged.
    const held = namesIn(before);
    for (const version of pastVersions(after)) {
      const { name, rowName } = version;
      if (held.has(name) || this.saved.has(name)) continue;
      this.saved.set(name, { ...version, madeFrom: this.saved.get(earlier.get(rowName)) });
      earlier.set(rowName, name);
    }
    return currentVersions(after).flatMap((version) => {
      const { name, rowName } = version;
      if (name === earlier.get(rowName) || this.saved.get(name)?.byApp) return [];
      // Every phone that scans a new tag saves the very same version.
      if (isBareTag(version) && this.saved.has(name)) return [];
      assert(!this.saved.has(name), `Two saves share the stamp ${name}`);
      this.saved.set(name, { ...version, madeFrom: this.saved.get(earlier.get(rowName)) });
      return name;
    });
  }

  /** A version that the app wrote by itself. */
  noteOwnChange(table, before, after) {
    const version = versionOf(table, after);
    const madeFrom = before && this.saved.get(versionOf(table, before).name);
    if (!this.saved.has(version.name))
      this.saved.set(version.name, { ...version, madeFrom, byApp: true });
  }

  release(names) {
    for (const name of names) this.released.add(name);
  }

  /** Called straight after something was destroyed, with every copy of the farm that is left. */
  noteSurvivors(copies) {
    const held = new Set(copies.flatMap((rows) => [...namesIn(rows)]));
    for (const name of this.released) if (!held.has(name)) this.forfeited.add(name);
  }
}
