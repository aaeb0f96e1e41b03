import { useStore } from 'zustand';
import { parseDisplayName, parseTeamCode } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import { readTimeZone } from '../../services/timeZone';
import { describeError } from '../../utils/errorMessages';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useForm } from './useForm';

function validateRoleSetup({ displayName, roles, startingBelt, code }) {
  const isAthlete = roles.includes('athlete');
  return combineResults({
    displayName: parseDisplayName(displayName),
    roles: roles.length > 0 ? { value: roles } : { error: 'Choose Athlete, Coach or both.' },
    startingBelt: { value: isAthlete ? startingBelt : null },
    code: isAthlete && code.trim() !== '' ? parseTeamCode(code) : { value: null },
  });
}

/** `onRolesChosen({ isCoach })` runs before the account exists, since that closes the screen. */
export function useRoleSetupForm(onRolesChosen) {
  const { api } = useServices();
  const { email } = useAccount();
  const { showDialog } = useFeedback();
  const signUpDetails = useStore(useAccountManager().device, (state) => state.value.signUpDetails);
  const signUpName = signUpDetails?.email === email ? signUpDetails.displayName : '';

  // A wrong code must not block the setup.
  function reportJoinFailure(error) {
    showDialog({
      title: 'Team not joined',
      message: `${describeError(error)}\n\nYour account is ready. You can enter a code in Settings.`,
      actions: [{ label: 'OK', variant: 'primary' }],
    });
  }

  async function setUpAccount({ displayName, roles, startingBelt, code }) {
    const isCoach = roles.includes('coach');
    onRolesChosen({ isCoach });
    await api.setUpAccount({
      displayName,
      isAthlete: roles.includes('athlete'),
      isCoach,
      startingBelt,
      ...readTimeZone(),
    });
    if (code) await api.joinTeam({ code }).catch(reportJoinFailure);
  }

  const form = useForm({
    initialValues: { displayName: signUpName, roles: [], startingBelt: 'white', code: '' },
    validate: validateRoleSetup,
    onSubmit: setUpAccount,
  });
  return { ...form, needsName: signUpName === '' };
}
