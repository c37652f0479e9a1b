import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) =>
  validatorCompiler({ ...route, schema: z.compile(route.schema) });

/** A reply holds only what its schema names. The provider's own serializer encodes, which zod cannot compile. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply) => {
    const { data, error } = compiled.safeParse(reply);
    if (error) throw new Error('A reply does not fit its schema.', { cause: error });
    return JSON.stringify(data);
  };
};
