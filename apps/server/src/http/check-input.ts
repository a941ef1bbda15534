import type { StandardSchemaV1 } from '@standard-schema/spec';
import { type Problem, schemaProblems } from '@stockbook/domain/values/refusal';
import { ApiError } from '@stockbook/protocol/api-error';
import { LIMITS } from '@stockbook/protocol/limits';

const MOST_PROBLEMS = 20;

export function checkInput(schema: StandardSchemaV1 | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  if (nestsDeeperThan(LIMITS.nesting, value)) {
    throw new ApiError('invalid', `The request is nested more than ${LIMITS.nesting} levels deep.`);
  }
  const result = schema['~standard'].validate(value) as StandardSchemaV1.Result<unknown>;
  if (!result.issues) return result.value;

  const problems = schemaProblems(schema, value).slice(0, MOST_PROBLEMS);
  throw new ApiError('invalid', describeProblems(problems), { problems });
}

export function describeProblems(problems: readonly Problem[]): string {
  // Our own messages are whole sentences. The validator's, like "must be a string", need a subject.
  const sentences = problems
    .slice(0, MOST_PROBLEMS)
    .map(({ field, message }) =>
      message.endsWith('.') ? message : `${field || 'The request'} ${message}.`,
    );
  return sentences.join(' ');
}

export function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
  return children.some((child) => nestsDeeperThan(levels - 1, child));
}
