import { type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getErrorMessage } from './apiError';

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  onSubmit: (output: Output) => Promise<void>;
}

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> {
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  submit: () => void;
  /** Keeps the values, and shows no field error until the next submission. */
  hideErrors: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last `onSubmit` failed. */
  submitError?: string;
}

/** Formik with a zod schema, which its `validationSchema` option does not accept. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { t } = useTranslation();
  const [submitError, setSubmitError] = useState<string>();

  // The schemas are shared with the server, so a message's English text is its translation key.
  function translateMessage(message: string): string {
    return t(message, { defaultValue: message, keySeparator: false, nsSeparator: false });
  }

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      return Object.fromEntries(
        issues.map(issue => [String(issue.path[0]), translateMessage(issue.message)]),
      );
    },
    async onSubmit(values) {
      setSubmitError(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setSubmitError(getErrorMessage(error, t));
      }
    },
  });

  return {
    getFieldProps: name => ({
      value: formik.values[name],
      onChange: value => void formik.setFieldValue(name, value),
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
    }),
    submit: () => void formik.submitForm(),
    hideErrors: () => formik.setFormikState(state => ({ ...state, submitCount: 0 })),
    isSubmitting: formik.isSubmitting,
    isDirty: formik.dirty,
    submitError,
  };
}
