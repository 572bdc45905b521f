import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

/** A part of a request that its schema turned down. */
export class InvalidInput extends Error {
  constructor(
    /** The first problem of each field. Zod words them as it parses, so this parses in the language of the reply. */
    readonly problems: () => Record<string, string>,
  ) {
    super('Invalid input');
  }
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (input: unknown) => {
    const { success, data } = schema.safeParse(input);
    if (success) return { value: data };
    const error = new InvalidInput(() => {
      const fields: Record<string, string> = {};
      for (const { path, message } of schema.safeParse(input).error?.issues ?? [])
        fields[path.join('.') || httpPart] ??= message;
      return fields;
    });
    return { error };
  };
