import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  set,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { FormCheck } from '../domain/formRules';
import { useTask } from './useTask';

type Check<Values, Draft> = (values: Values) => FormCheck<Values, Draft>;

/** What a field needs of its form, whatever draft that gives. */
export type FormControl<Values extends FieldValues> = Control<
  Values,
  unknown,
  unknown
>;

export interface RecordForm<Values extends FieldValues, Draft> {
  form: UseFormReturn<Values, unknown, Draft>;
  isSaving: boolean;
  /** Saves a valid form, once. If `save` rejects, the form says so and keeps its input. */
  submit: (save: (draft: Draft) => Promise<unknown>) => void;
  /** Leaves the screen, with no question about unsaved input. */
  close: () => void;
  isClosing: () => boolean;
}

function resolverOf<Values extends FieldValues, Draft>(
  check: Check<Values, Draft>,
): Resolver<Values, unknown, Draft> {
  return values => {
    const checked = check(values);
    const errors: FieldErrors<Values> = {};
    for (const [name, message] of Object.entries(checked.errors)) {
      if (message !== undefined) {
        set(errors, name, { type: 'validate', message });
      }
    }
    return Object.keys(errors).length > 0
      ? { values: {}, errors }
      : { values: checked.draft, errors: {} };
  };
}

/** A form whose rules come from `domain/`. */
export function useRecordForm<Values extends FieldValues, Draft>(
  getStartingValues: () => DefaultValues<Values>,
  check: Check<Values, Draft>,
): RecordForm<Values, Draft> {
  const navigation = useNavigation();
  const [defaultValues] = useState(getStartingValues);
  const form = useForm({ defaultValues, resolver: resolverOf(check) });
  const task = useTask('Could not save, try again');
  const isClosing = useRef(false);

  function submit(save: (draft: Draft) => Promise<unknown>): void {
    // A screen can still be tapped while it slides away.
    if (!isClosing.current) {
      task.run(form.handleSubmit(save));
    }
  }

  function close(): void {
    if (!isClosing.current) {
      isClosing.current = true;
      navigation.goBack();
    }
  }

  return {
    form,
    isSaving: task.isBusy,
    submit,
    close,
    isClosing: () => isClosing.current,
  };
}
