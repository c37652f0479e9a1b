import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@ride-hailing/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import type { FormEvent, ReactNode } from 'react';
import {
  FormProvider,
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { explainFailure, type OwnProblems } from '../api/explain-failure';
import { clearNotice } from '../kit/Notices';
import { useUnsavedWarning } from './unsaved';

interface SavingForm<Typed extends FieldValues, Read> {
  methods: UseFormReturn<Typed, unknown, Read>;
  submit(event: FormEvent<HTMLFormElement>): void;
  /** Takes what is typed as stored, so that leaving asks no question. */
  markSaved(): void;
}

/**
 * Fields are named as the API names them, so that a refusal lands beside the one at fault. `save` is also given the
 * `value` of the button that was pressed.
 */
export function useSavingForm<Typed extends FieldValues, Read extends FieldValues, Saved>(
  schema: z.ZodType<Read, Typed>,
  stored: NoInfer<Typed>,
  save: (values: Read, button: string | undefined) => Promise<Saved>,
  onSaved?: (saved: Saved) => void,
  problems?: OwnProblems,
): SavingForm<Typed, Read> {
  const methods = useForm<Typed, unknown, Read>({
    resolver: zodResolver(schema),
    defaultValues: stored as DefaultValues<Typed>,
    // What someone else saves shows up in the fields that were not touched here.
    values: stored,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { mutateAsync } = useMutation({ mutationFn: (task: () => Promise<Saved>) => task() });

  const markSaved = (): void => methods.reset(methods.getValues(), { keepDirtyValues: false });

  async function send(values: Read, button: string | undefined): Promise<void> {
    try {
      const saved = await mutateAsync(() => save(values, button));
      markSaved();
      onSaved?.(saved);
    } catch (error) {
      const named = error instanceof Refusal && (error.code === 'INVALID_PHONE' ? 'phone' : error.body.field);
      const field = named && get(methods.getValues(), named) !== undefined ? (named as Path<Typed>) : 'root';
      methods.setError(field, { message: explainFailure(error, problems) }, { shouldFocus: true });
    }
  }

  return {
    methods,
    markSaved,
    submit(event) {
      event.preventDefault();
      if (methods.formState.isSubmitting) return;
      // An earlier "Saved" must not stand over a save that fails.
      clearNotice();
      const button = (event.nativeEvent as SubmitEvent).submitter?.getAttribute('value') ?? undefined;
      void methods.handleSubmit((values) => send(values, button))(event);
    },
  };
}

/** On a phone, a failure can appear below the edge of a long dialog. */
function bringIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

interface FormProps<Typed extends FieldValues, Read> {
  form: SavingForm<Typed, Read>;
  submitLabel?: string;
  destructive?: boolean;
  /** Leaving asks no question. */
  disposable?: boolean;
  otherButtons?: ReactNode;
  children?: ReactNode;
}

export function Form<Typed extends FieldValues, Read>(props: FormProps<Typed, Read>): ReactNode {
  const { t } = useTranslation();
  const { form, submitLabel = t('save'), destructive, disposable, otherButtons, children } = props;
  const { isDirty, isSubmitting, errors } = form.methods.formState;
  useUnsavedWarning(isDirty && !disposable);
  return (
    <FormProvider {...form.methods}>
      <form onSubmit={form.submit} noValidate>
        {children && <div className="fields">{children}</div>}
        {errors.root && (
          <p className="failure" role="alert" ref={bringIntoView}>
            {errors.root.message}
          </p>
        )}
        <div className="buttons">
          <button className={destructive ? 'danger' : 'main'} aria-disabled={isSubmitting}>
            {submitLabel}
          </button>
          {otherButtons}
        </div>
      </form>
    </FormProvider>
  );
}
