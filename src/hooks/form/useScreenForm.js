import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';
import { useForm } from './useForm';

/**
 * A useForm that fills a screen. It asks before unsaved input is left behind. After `onSubmit`,
 * unless that resolves to false, it calls `onDone`, which defaults to going back. `onClose` runs
 * once the input has been submitted or discarded.
 */
export function useScreenForm({ onSubmit, onDone, onClose, ...formOptions }) {
  const navigation = useNavigation();
  const form = useForm({ ...formOptions, onSubmit: submitAndLeave });
  const disableGuard = useDiscardGuard(form.isDirty, onClose);

  function leaveScreen(navigate = navigation.goBack) {
    disableGuard();
    onClose?.();
    // The user may have left during a slow submit.
    if (navigation.isFocused()) navigate();
  }

  async function submitAndLeave(value) {
    if ((await onSubmit(value)) !== false) leaveScreen(onDone);
  }

  return { ...form, leaveScreen };
}
