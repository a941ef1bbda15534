import { workerData } from 'piscina';
import { openDatabase } from './db/database';
import { JOBS } from './jobs';
import type { Task } from './workers/job';
import { runTask } from './workers/run-task';

const db = openDatabase(workerData as string, 1);

export default (task: Task): Promise<unknown> => runTask(JOBS, db, task);
