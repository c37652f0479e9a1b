import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface RowListProps {
  /** The form's field that holds the list. */
  name: string;
  texts: { title: string; hint: string; add: string };
  blank: object;
  most: number;
  /** One row's fields, whose names start with `path`. */
  children(path: string): ReactNode;
}

export function RowList({ name, texts, blank, most, children }: RowListProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <fieldset key={id} className="field wide row">
          <legend>{`${texts.title} ${index + 1}`}</legend>
          <div className="fields">{children(`${name}.${index}`)}</div>
          <button type="button" className="danger" onClick={() => remove(index)}>
            {t('tariffs.remove')}
          </button>
        </fieldset>
      ))}
      <div className="field wide adding">
        {fields.length < most && (
          <button type="button" onClick={() => append(blank)}>
            {texts.add}
          </button>
        )}
        {fields.length > 0 && <small>{texts.hint}</small>}
      </div>
    </>
  );
}
