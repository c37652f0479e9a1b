import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { OwnProblems } from '../api/explain-failure';
import { Form, useSavingForm } from '../forms/Form';
import { notify } from './Notices';

interface DialogProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const id = useId();
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    dialog.current!.showModal();
    return () => opener?.focus();
  }, []);
  return (
    <dialog ref={dialog} aria-labelledby={id} onClose={onClose}>
      <h2 id={id}>{title}</h2>
      {children}
    </dialog>
  );
}

interface Question {
  title: string;
  consequence: string;
  /** The label of the button that goes ahead. */
  label: string;
  destructive?: boolean;
}

interface FormDialogProps<Typed extends FieldValues, Read, Result> extends DialogProps, Question {
  schema: z.ZodType<Read, Typed>;
  start: NoInfer<Typed>;
  act(values: Read): Promise<Result>;
  /** What to announce, where "Done" would say too little or too much. */
  done?(result: Result): string;
  problems?: OwnProblems;
}

/** Says what an action will do, and stays open with the reason if it fails. */
export function FormDialog<Typed extends FieldValues, Read extends FieldValues, Result>(
  props: FormDialogProps<Typed, Read, Result>,
): ReactNode {
  const { t } = useTranslation();
  const { title, consequence, label, destructive, schema, start, act, onClose, children } = props;
  const finish = (result: Result): void => {
    onClose();
    notify(props.done?.(result) ?? t('done'));
  };
  const form = useSavingForm(schema, start, act, finish, props.problems);
  const back = (
    <button type="button" onClick={onClose}>
      {t('back')}
    </button>
  );
  return (
    <Dialog title={title} onClose={onClose}>
      {/* The focus starts here, so that a stray Enter confirms nothing. */}
      <p tabIndex={-1}>{consequence}</p>
      <Form form={form} submitLabel={label} destructive={destructive} otherButtons={back} disposable>
        {children}
      </Form>
    </Dialog>
  );
}

const NOTHING = z.object({});

export function ConfirmButton(props: Question & { act(): Promise<unknown> }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        className={props.destructive ? 'danger' : undefined}
        onClick={() => setOpen(true)}
      >
        {props.label}
      </button>
      {isOpen && <FormDialog {...props} schema={NOTHING} start={{}} onClose={() => setOpen(false)} />}
    </>
  );
}
