import { useInput } from 'react-admin';
import type { FieldError } from 'react-hook-form';

export interface FieldProps {
  source: string;
  label: string;
  helperText?: string;
  readOnly?: boolean;
}

interface Field<Value> {
  value: Value | null;
  setValue: (value: Value | null) => void;
  /** The field's own error, or the first one among its items. */
  errorMessage: string | undefined;
  /** Lets the form focus the element when the field is invalid. */
  inputRef: (element: HTMLElement | null) => void;
}

function findErrorMessage(error: Partial<FieldError> | undefined): string | undefined {
  if (!error || error.message) {
    return error?.message;
  }
  return findErrorMessage(Object.values(error).find(Boolean) as FieldError | undefined);
}

/** A typed view of the form's field at `source`, for an input of our own. */
export function useField<Value>(source: string): Field<Value> {
  const { field, fieldState } = useInput({ source, format: (value: unknown) => value ?? null });
  return {
    value: field.value as Value | null,
    setValue: field.onChange,
    errorMessage: findErrorMessage(fieldState.error),
    inputRef: field.ref,
  };
}
