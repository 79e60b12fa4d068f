/** The JSON text of a `Value`. A handler can return it in place of the value, to send it without parsing it. */
export class SerializedJson<Value> {
  /** Exists only for the type checker. */
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}

/** Returns the JSON of `fields`, which must not be empty, with `value` added under `name`. */
export function addJsonField<Fields extends object, Name extends string, Value>(
  fields: Fields,
  name: Name,
  value: SerializedJson<Value>,
): SerializedJson<Fields & Record<Name, Value>> {
  return new SerializedJson(
    `{${JSON.stringify(name)}:${value.text},${JSON.stringify(fields).slice(1)}`,
  );
}
