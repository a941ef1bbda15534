import type { StandardSchemaV1 } from '@standard-schema/spec';

/** One thing wrong with an input, in words for the user. `field` is a dotted path, or ''. */
export interface Problem {
  field: string;
  message: string;
  /** Which of a save's records it is about, by index. */
  line?: number;
}

/** Thrown when the rules turn an input down. Nothing was changed. */
export class Refusal extends Error {
  readonly problems: readonly Problem[];

  constructor(problems: readonly Problem[]) {
    super(problems.map((problem) => problem.message).join(' '));
    this.name = 'Refusal';
    this.problems = problems;
  }
}

export function refuse(field: string, message: string): never {
  throw new Refusal([{ field, message }]);
}

export function refuseAny(problems: readonly Problem[]): void {
  if (problems.length > 0) throw new Refusal(problems);
}

/** The first problem of each field. */
export function schemaProblems(schema: StandardSchemaV1, value: unknown): Problem[] {
  const { issues } = schema['~standard'].validate(value) as StandardSchemaV1.Result<unknown>;
  const problems: Problem[] = [];
  for (const { path = [], message } of issues ?? []) {
    const field = Array.from(path, (step) =>
      String(typeof step === 'object' ? step.key : step),
    ).join('.');
    if (!problems.some((problem) => problem.field === field)) problems.push({ field, message });
  }
  return problems;
}
