import { useStore } from 'zustand';
import { DEFAULT_SPORT } from '../../../functions/domain/constants';
import { parseDisplayName, parseTeamCode } from '../../../functions/domain/parsing';
import { requireSports } from '../../../functions/domain/sports';
import { combineResults } from '../../../functions/domain/validation';
import { readTimeZone } from '../../services/timeZone';
import { describeError } from '../../utils/errorMessages';
import { describeJoin } from '../../utils/teamText';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useForm } from './useForm';
import { useSaveSettings } from './useSaveSettings';

function validateRoleSetup({ displayName, roles, sports, startingBelt, code }) {
  const isAthlete = roles.includes('athlete');
  return combineResults({
    displayName: parseDisplayName(displayName),
    roles: roles.length > 0 ? { value: roles } : { error: 'Choose Athlete, Coach or both.' },
    sports: isAthlete ? requireSports(sports) : { value: null },
    startingBelt: { value: isAthlete ? startingBelt : null },
    code: isAthlete && code.trim() !== '' ? parseTeamCode(code) : { value: null },
  });
}

/** `onRolesChosen({ isCoach })` runs before the account exists, since that closes the screen. */
export function useRoleSetupForm(onRolesChosen) {
  const { api } = useServices();
  const { email, records } = useAccount();
  const { showDialog, showToast } = useFeedback();
  const saveSettings = useSaveSettings();
  const signUpDetails = useStore(useAccountManager().device, (state) => state.value.signUpDetails);
  const signUpName = signUpDetails?.email === email ? signUpDetails.displayName : '';

  const announceJoin = (team) => showToast({ message: describeJoin(team), tone: 'good' });

  // A wrong code must not block the setup.
  function reportJoinFailure(error) {
    if (records.getState().profile?.teamId) return;
    showDialog({
      title: error.code === 'no-reply' ? 'Team not confirmed' : 'Team not joined',
      message: `${describeError(error)}\n\nYour account is ready. You can enter a code in Settings.`,
      actions: [{ label: 'OK', variant: 'primary' }],
    });
  }

  async function setUpAccount({ displayName, roles, sports, startingBelt, code }) {
    const isCoach = roles.includes('coach');
    onRolesChosen({ isCoach });
    await api.setUpAccount({
      displayName,
      isAthlete: roles.includes('athlete'),
      isCoach,
      startingBelt,
      ...readTimeZone(),
    });
    if (sports) await saveSettings({ sports });
    if (code) await api.joinTeam({ code }).then(announceJoin, reportJoinFailure);
  }

  const form = useForm({
    initialValues: {
      displayName: signUpName,
      roles: [],
      sports: [DEFAULT_SPORT],
      startingBelt: 'white',
      code: '',
    },
    validate: validateRoleSetup,
    onSubmit: setUpAccount,
  });
  return { ...form, needsName: signUpName === '' };
}
