import { useState } from 'react';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { useValidatedForm } from '../../components/forms/useValidatedForm.js';
import { ScrollScreen } from '../../components/Screen.js';
import { passwordResetFormSchema } from '../../models/formSchemas.js';
import { useStores } from '../../stores/StoresContext.js';
import { EmailField } from './AccountFields.js';

export function ResetPasswordScreen({ route }) {
  const { account } = useStores();
  const [sentEmail, setSentEmail] = useState(null);
  const form = useValidatedForm({
    schema: passwordResetFormSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      setSentEmail(null);
      await account.sendPasswordReset(email);
      setSentEmail(email);
    },
  });
  return (
    <ScrollScreen>
      <AppText>We&apos;ll email you a link to choose a new password.</AppText>
      <EmailField form={form} onSubmitEditing={form.submit} />
      {sentEmail && (
        <Banner tone="success" message={`If ${sentEmail} has an account, a reset link is on its way.`} />
      )}
      <SubmitButton form={form} label="Send reset link" />
    </ScrollScreen>
  );
}
