import { useEffect, useEffectEvent } from 'react';
import { parsePassword } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import { parseSignInUrl } from '../../services/signInLinks';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useForm } from '../form/useForm';
import { useAsyncAction } from '../ui/useAsyncAction';

function validateCredential({ usesLink, link, password }) {
  return combineResults(
    usesLink ? { link: parseSignInUrl(link) } : { password: parsePassword(password) },
  );
}

export function useReauthenticationForm(onConfirmed) {
  const { auth } = useServices();
  const { email } = useAccount();
  const { links } = useAccountManager();
  const form = useForm({
    initialValues: { usesLink: false, link: '', password: '' },
    validate: validateCredential,
    async onSubmit({ link, password }) {
      if (link) await auth.reauthenticateWithLink({ email, url: link });
      else await auth.reauthenticateWithPassword({ email, password });
      await onConfirmed();
    },
  });

  const [sendLink, isSendingLink] = useAsyncAction(async () => {
    await auth.sendSignInLink(email);
    form.setField('usesLink', true);
    form.setField('link', '');
  });

  // An opened link only fills the field: the action still takes a tap.
  const fillLink = useEffectEvent((url) => {
    form.setField('usesLink', true);
    form.setField('link', url);
  });
  useEffect(() => links.interceptUrls((url) => fillLink(url)), [links]);

  return { ...form, sendLink, isSendingLink };
}
