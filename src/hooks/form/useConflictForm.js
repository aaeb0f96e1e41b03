import { applyChoices, listQuestions, toConflict } from '../../domain/conflictChoices';
import { useAccount } from '../../state/AccountContext';
import { useToday } from '../../state/ClockContext';
import { useUnits } from '../../state/useRecords';
import { describeKeptVersion, formatUnitValue, getUnitLabel } from '../../utils/conflictText';
import { useForm } from './useForm';

function listEditFields(conflict, units) {
  return listQuestions(conflict).map(({ name, fieldsByChoice }) => ({
    name,
    label: getUnitLabel(name),
    textsByChoice: Object.fromEntries(
      Object.entries(fieldsByChoice).map(([choice, fields]) => [
        choice,
        formatUnitValue(name, fields, units),
      ]),
    ),
  }));
}

function createDeletionField(conflict, units) {
  const describeVersion = (version) =>
    version ? describeKeptVersion(conflict, version, units) : 'Delete it';
  return {
    name: 'version',
    label: 'Keep or delete',
    textsByChoice: {
      local: describeVersion(conflict.local),
      remote: describeVersion(conflict.remote),
    },
  };
}

/** A useForm that resolves the conflict of an outbox `item`, with the `fields` to choose in. */
export function useConflictForm(item) {
  const { records } = useAccount();
  const units = useUnits();
  const today = useToday();
  const conflict = toConflict(item);
  const hasTwoEdits = Boolean(conflict.local && conflict.remote);
  const fields = hasTwoEdits
    ? listEditFields(conflict, units)
    : [createDeletionField(conflict, units)];

  function validateChoices(choices) {
    const unansweredFields = fields.filter(({ name }) => !choices[name]);
    if (unansweredFields.length > 0) {
      const labels = unansweredFields.map(({ label }) => label.toLowerCase());
      return { errors: { choices: `Choose above: ${labels.join(', ')}` } };
    }
    if (!hasTwoEdits) return { value: conflict[choices.version] };
    const { value, error } = applyChoices(conflict, choices, today);
    return error ? { errors: { choices: error } } : { value };
  }

  const form = useForm({
    initialValues: {},
    validate: validateChoices,
    onSubmit: (version) => records.resolveConflict(item.key, { remote: conflict.remote, version }),
  });
  return { ...form, fields, hasTwoEdits };
}
