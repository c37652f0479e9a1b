import { useId, type InputHTMLAttributes, type ReactNode } from 'react';
import {
  get,
  useFormContext,
  useFormState,
  type FieldError,
  type UseFormRegisterReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { en } from '../i18n/fields';

type Labels = typeof en.fields;
type Nested = 'vehicle' | 'centre';

type FieldName =
  Exclude<keyof Labels, Nested> | { [Group in Nested]: `${Group}.${keyof Labels[Group] & string}` }[Nested];

export interface Choice {
  value: string;
  label: string;
}

/** A field in a list's row has a path for a name, and so brings its own label. */
type FieldProps = ({ name: FieldName; label?: undefined } | { name: string; label: string }) & {
  hint?: string;
  /** Takes the whole row. */
  wide?: boolean;
};

interface Wiring {
  label: string;
  control: UseFormRegisterReturn & { 'aria-invalid': boolean; 'aria-describedby': string };
  id: string;
  /** The field's error, or else its hint. */
  remark: ReactNode;
}

function useField(field: FieldProps): Wiring {
  const { name, hint } = field;
  const { t } = useTranslation();
  const id = useId();
  const { register } = useFormContext();
  const error: FieldError | undefined = get(useFormState({ name }).errors, name);
  return {
    id,
    label: field.label === undefined ? t(`fields.${field.name}`) : field.label,
    control: { ...register(name), 'aria-invalid': error !== undefined, 'aria-describedby': `${id}-remark` },
    remark: (
      <small id={`${id}-remark`} className={error && 'problem'} aria-live="polite">
        {error?.message ?? hint}
      </small>
    ),
  };
}

type TextProps = FieldProps & { unit?: string } & InputHTMLAttributes<HTMLInputElement>;

export function TextField(props: TextProps): ReactNode {
  const { hint: _hint, label: _label, wide, unit, ...input } = props;
  const { id, label, control, remark } = useField(props);
  return (
    <div className={wide ? 'field wide' : 'field'}>
      <label htmlFor={id}>{unit ? `${label} (${unit})` : label}</label>
      <input id={id} autoComplete="off" {...input} {...control} />
      {remark}
    </div>
  );
}

/** Text, since a browser's own number field reads a comma by the browser's language, or drops it. */
export function NumberField(props: TextProps): ReactNode {
  return <TextField inputMode="decimal" {...props} />;
}

export function SelectField({ choices, ...field }: FieldProps & { choices: Choice[] }): ReactNode {
  const { id, label, control, remark } = useField(field);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} {...control}>
        {choices.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      {remark}
    </div>
  );
}

export function ChoicesField(
  props: FieldProps & { type: 'checkbox' | 'radio'; choices: Choice[] },
): ReactNode {
  const { label, control, remark } = useField(props);
  return (
    <fieldset className="field wide">
      <legend>{label}</legend>
      <div className="choices">
        {props.choices.map(({ value, label }) => (
          <label key={value}>
            <input type={props.type} value={value} {...control} />
            {label}
          </label>
        ))}
      </div>
      {remark}
    </fieldset>
  );
}

export function TickField(field: FieldProps): ReactNode {
  const { label, control, remark } = useField(field);
  return (
    <div className="field wide">
      <div className="choices">
        <label>
          <input type="checkbox" {...control} />
          {label}
        </label>
      </div>
      {remark}
    </div>
  );
}
