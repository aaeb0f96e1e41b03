import { useState } from 'react';
import { useAsyncAction } from '../ui/useAsyncAction';

/**
 * Holds only the edited fields and lays them over `initialValues`, so an untouched field follows
 * its record. `validate(values)` returns { value } or { errors }. An error thrown by
 * `onSubmit(value)` appears as `submitError`. `getDefaults(changes)` returns the values of untouched
 * fields that depend on other fields.
 */
export function useForm({
  initialValues,
  initialChanges = {},
  getDefaults,
  validate,
  onSubmit,
  onFieldChange,
  resetsAfterSubmit,
}) {
  const [changes, setChanges] = useState(initialChanges);
  const [failedFields, setFailedFields] = useState(null);
  const [submitError, setSubmitError] = useState(null);
  const values = { ...initialValues, ...getDefaults?.(changes), ...changes };

  // A field that failed at the last submit shows its error for as long as it stays invalid.
  const currentErrors = failedFields ? (validate(values).errors ?? {}) : {};
  const errors = Object.fromEntries(
    Object.entries(currentErrors).filter(([field]) => failedFields.includes(field)),
  );

  const [submit, isSubmitting] = useAsyncAction(async () => {
    const result = validate(values);
    setSubmitError(null);
    setFailedFields(result.errors ? Object.keys(result.errors) : null);
    if (result.errors) return;
    await onSubmit(result.value);
    if (resetsAfterSubmit) setChanges({});
  }, setSubmitError);

  function setField(field, value) {
    setChanges((current) => ({ ...current, [field]: value }));
    setSubmitError(null);
    onFieldChange?.(field, value);
  }

  /** Stops `field` from following its default. A change made in the same event is kept. */
  function pinField(field) {
    setChanges((current) => ({ [field]: values[field], ...current }));
  }

  return {
    values,
    changes,
    errors,
    submitError,
    isSubmitting,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    submit,
    setField,
    pinField,
    bindField: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (value) => setField(field, value),
    }),
  };
}
