import { useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { FormCheck } from '../../domain/formRules';
import { useTask } from '../../hooks/useTask';

type Check<Values, Draft> = (values: Values) => FormCheck<Values, Draft>;

interface RecordForm<Values extends FieldValues, Draft> {
  form: UseFormReturn<Values>;
  isSaving: boolean;
  isFinished: boolean;
  /** Saves a valid form, once. If `save` rejects, the form says so and keeps its input. */
  submit: (save: (draft: Draft) => Promise<void>) => void;
  /** Marks the form's work as done, on which its LeaveGuard closes the screen. */
  finish: () => void;
}

function resolverOf<Values extends FieldValues, Draft>(
  check: Check<Values, Draft>,
): Resolver<Values> {
  return values => {
    const errors: FieldErrors<Values> = {};
    for (const [name, message] of Object.entries(check(values).errors)) {
      if (message !== undefined) {
        set(errors, name, { type: 'validate', message });
      }
    }
    return Object.keys(errors).length > 0
      ? { values: {}, errors }
      : { values, errors: {} };
  };
}

/** A form whose rules come from `domain/formRules`. */
export function useRecordForm<Values extends FieldValues, Draft>(
  getStartingValues: () => DefaultValues<Values>,
  check: Check<Values, Draft>,
): RecordForm<Values, Draft> {
  const [defaultValues] = useState(getStartingValues);
  const form = useForm<Values>({ defaultValues, resolver: resolverOf(check) });
  const task = useTask('Could not save, try again');
  const [isFinished, setFinished] = useState(false);

  function submit(save: (draft: Draft) => Promise<void>): void {
    // A closing screen can still be tapped, which must not bring back a deleted record.
    if (isFinished) {
      return;
    }
    const { draft, errors } = check(form.getValues());
    task.run(async () => {
      // This shows any errors. Saving comes after it, as it would undo a reset.
      await form.handleSubmit(() => undefined)();
      if (Object.values(errors).every(error => error === undefined)) {
        await save(draft);
      }
    });
  }

  return {
    form,
    isSaving: task.isBusy,
    isFinished,
    submit,
    finish: () => setFinished(true),
  };
}
