import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { validatorCompiler } from './validation';

/** Checks requests and writes replies by their routes' schemas, each compiled when it is first used. */
export function useContractSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (data) => (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(data);
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    // Parsing leaves out every field that the schema does not name.
    return (body) => JSON.stringify((compiled ??= z.compile(schema)).parse(body));
  });
}
