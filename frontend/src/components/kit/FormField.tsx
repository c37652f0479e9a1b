import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path, type UseControllerProps } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues>
  extends
    Pick<UseControllerProps<Values, Path<Values>>, 'control' | 'name' | 'rules'>,
    Omit<FieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  /** Tidies what was typed, as a mask does. */
  shape?: (typed: string) => string;
}

/** A text field that react-hook-form reads, checks and focuses. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { control, name, rules, shape, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={(typed) => onChange(shape ? shape(typed) : typed)}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
