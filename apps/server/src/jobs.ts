import { EXPORT_JOBS } from './exports/routes';
import { VIEW_JOBS } from './view/routes';

export const JOBS = [...VIEW_JOBS, ...EXPORT_JOBS];
