import { useForm } from '@mantine/form';
import type { FormEvent } from 'react';
import type { z } from 'zod';
import { useText } from '../i18n';
import { describeIssue } from './describeIssue';

/** Mantine's form, checked by a zod schema. `submit` hands on what the schema makes of the values. */
export function useSchemaForm<Values extends Record<string, unknown>, Output>(
  schema: z.ZodType<Output>,
  initialValues: Values,
) {
  const t = useText();
  const form = useForm<Values>({
    initialValues,
    validate: (values) => {
      const issues = schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
      // Reversed, so that a field's first complaint is the one kept.
      return Object.fromEntries(
        issues.toReversed().map((issue) => [issue.path.join('.'), describeIssue(issue, t)]),
      );
    },
  });

  const submit = (onValid: (output: Output) => void) => (event: FormEvent<HTMLFormElement>) => {
    const element = event.currentTarget;
    const focusFirstError = () =>
      requestAnimationFrame(() => element.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus());
    form.onSubmit((values) => onValid(schema.parse(values)), focusFirstError)(event);
  };
  return { form, submit };
}
