import { hasVisibleCharacter, tidy } from './text';

/** What one field would store. With an error, the value is not to be used. */
export interface FieldCheck<Value> {
  value: Value;
  error?: string;
}

function lengthError(text: string, limit: number): string | undefined {
  const length = [...text].length;
  return length > limit
    ? `Use at most ${limit} characters (now ${length})`
    : undefined;
}

export function checkName(
  typed: string,
  limit: number,
  ifBlank: string,
): FieldCheck<string> {
  const name = tidy(typed);
  return {
    value: name,
    error: hasVisibleCharacter(name) ? lengthError(name, limit) : ifBlank,
  };
}

export function checkOptionalText(
  typed: string,
  limit: number,
): FieldCheck<string | null> {
  const text = typed.trim();
  return { value: tidy(text) ? text : null, error: lengthError(text, limit) };
}
