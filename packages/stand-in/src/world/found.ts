export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Error(`The stand-in has no ${what}`);
  return value;
}
