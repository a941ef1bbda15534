import { movementFileName, movementRows } from '@stockbook/domain/animals/movements';
import { countListed } from '@stockbook/domain/animals/readings';
import { refuse } from '@stockbook/domain/values/refusal';
import { csvLines } from '@stockbook/files/write-csv';
import { exportMovement } from '@stockbook/protocol/animals';
import { END_MARK, EXPORT_TYPES } from '@stockbook/protocol/exports';
import { readSetup } from '../farms/read-rows';
import { readListed } from '../view/read-animals';
import { job } from '../workers/job';

/** A register reads the first cell as a tag, so the file has no byte order mark. */
export const MOVEMENT_JOB = job(exportMovement, async ({ db, farmId, params, query, write }) => {
  const { record, listed } = await readListed(db, farmId, query.recordId);
  if (listed.length < countListed(record))
    refuse('', 'Some of these animals are not on the server yet. Back up, and try again.');
  const animals = listed.map(({ animal }) => animal);
  const rows = movementRows(params.layout, record, await readSetup(db, farmId), animals);
  if (rows.length === 0) refuse('', 'This record lists no animal with an EID.');
  await write([csvLines(rows) + (query.marked ? END_MARK : '')]);
  return {
    name: movementFileName(params.layout, record),
    type: `${EXPORT_TYPES.csv}; charset=utf-8`,
  };
});
