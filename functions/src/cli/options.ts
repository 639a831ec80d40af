import { innSchema } from '@poluchka/domain';
import { InvalidArgumentError, Option } from 'commander';
import type * as z from 'zod';

/** Returns an option parser that reports the first issue of `schema`, or `message`, as a usage error. */
export function createOptionParser<Value>(
  schema: z.ZodType<Value>,
  message?: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`${message ?? result.error.issues[0]?.message}.`);
  };
}

/** The option is optional until `makeOptionMandatory` is called. */
export function createInnOption(): Option {
  return new Option('--inn <inn>', 'INN of the employer').argParser(
    createOptionParser(innSchema, 'Expected 10 digits with a valid checksum'),
  );
}
