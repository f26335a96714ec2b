import { useState } from 'react';

import { describeWriteError } from '@/services/storage/storageErrors';

import { useMutation } from './useMutation';

interface Submission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The message for the last failed attempt, to show beside the button. */
  submitError: string | null;
}

/** Tracks a form's write. After a failure the form stays open, and the user can tap buttonLabel again. */
export function useSubmit(buttonLabel: string, writeForm: () => Promise<void>): Submission {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string | null>(null);

  const submitForm = useMutation(
    async () => {
      setSubmitError(null);
      setIsSubmitting(true);
      await writeForm().finally(() => setIsSubmitting(false));
    },
    (error) => setSubmitError(describeWriteError(error, `tap ${buttonLabel} again`)),
  );

  return { submitForm, isSubmitting, submitError };
}
