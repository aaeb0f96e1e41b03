import { useState } from 'react';
import { validateEmailForm } from '../../../functions/domain/validation';
import { useForm } from '../../hooks/form/useForm';
import Button from '../Button';
import EmptyState from '../feedback/EmptyState';
import FormFooter from '../form/FormFooter';
import Screen from '../screen/Screen';
import EmailField from './EmailField';

/**
 * Asks for an address, calls `sendEmail(email)`, then says `describeSent(email)`. `children` is an
 * alternative action, offered before and after.
 */
function EmailRequestForm({ title, hint, initialEmail = '', sendEmail, describeSent, children }) {
  const [sentEmail, setSentEmail] = useState(null);
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: validateEmailForm,
    async onSubmit({ email }) {
      await sendEmail(email);
      setSentEmail(email);
    },
  });

  if (sentEmail) {
    return (
      <Screen title={title}>
        <EmptyState icon="mail-outline" title="Check your email" message={describeSent(sentEmail)}>
          {children}
          <Button variant="link" label="Send another" onPress={() => setSentEmail(null)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<FormFooter form={form} label="Send link" />}>
      <EmailField
        hint={hint}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      {children}
    </Screen>
  );
}

export default EmailRequestForm;
