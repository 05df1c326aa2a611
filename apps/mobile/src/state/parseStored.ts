import * as v from 'valibot';

/** Undefined for anything that isn't JSON of the schema's shape. */
export function parseStored<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | null | undefined,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
