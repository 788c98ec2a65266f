import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { explainField } from '@/i18n/explain';
import { Field } from './Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  ComponentProps<typeof Field>,
  'value'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A Field that holds one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={explainField(fieldState.error) ?? error}
      {...props}
    />
  );
}
