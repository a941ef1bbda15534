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
  const sentences = problems.map(({ field, message }) =>
    asSentence(message, field || 'The request'),
  );
  throw new ApiError('invalid', sentences.join(' '), { problems });
}

/** Our own messages are whole sentences. The validator's, like "must be a string", need a subject. */
function asSentence(message: string, subject: string): string {
  return message.endsWith('.') ? message : `${subject} ${message}.`;
}

/** `totalWeightMilli` is "Total weight", and `fees.0.label` is "Fees 1 label". */
function fieldInWords(field: string): string {
  const words = field
    .replace(/(Milli|Cents|E4|Id)$/, '')
    .replace(/(?<=\.)\d+(?=\.|$)/g, (index) => String(Number(index) + 1))
    .replace(/\.|(?=[A-Z])/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** For a reason that is read with no form beside it, and so must name each field. */
export function describeProblems(problems: readonly Problem[]): string {
  return problems
    .slice(0, MOST_PROBLEMS)
    .map(
      ({ field, message }) => (field && `${fieldInWords(field)}: `) + asSentence(message, 'This'),
    )
    .join(' ');
}

export function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
  for (const child of children)
    if (typeof child === 'object' && nestsDeeperThan(levels - 1, child)) return true;
  return false;
}
