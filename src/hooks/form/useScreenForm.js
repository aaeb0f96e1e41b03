import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';
import { useForm } from './useForm';

/**
 * A useForm that fills a screen. It asks before unsaved input is left behind. After `onSubmit`,
 * unless that resolves to false, it calls `onDone`, which defaults to going back.
 */
export function useScreenForm({ onSubmit, onDone, ...formOptions }) {
  const navigation = useNavigation();
  const form = useForm({ ...formOptions, onSubmit: submitAndLeave });
  const disableGuard = useDiscardGuard(form.isDirty);

  function leaveScreen(navigate = navigation.goBack) {
    disableGuard();
    // The user may have left during a slow submit.
    if (navigation.isFocused()) navigate();
  }

  async function submitAndLeave(value) {
    if ((await onSubmit(value)) !== false) leaveScreen(onDone);
  }

  return { ...form, leaveScreen };
}
