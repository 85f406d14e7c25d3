import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FormSheet } from '../../components/forms/FormSheet.js';
import { useValidatedForm } from '../../components/forms/useValidatedForm.js';
import { showToast } from '../../components/toasts.js';
import { passwordFormSchema } from '../../models/formSchemas.js';
import { useStores } from '../../stores/StoresContext.js';
import { PasswordField } from './AccountFields.js';

/** Asks the signed-in user for their password and passes it to `onSubmit`. */
export function PasswordSheet({ email, message, extraAction, onSubmit, ...sheetProps }) {
  const { account } = useStores();
  const form = useValidatedForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => sheetProps.onClose(await onSubmit(password)),
  });

  async function sendResetLink() {
    await account.sendPasswordReset(email);
    showToast(`A reset link is on its way to ${email}.`);
  }

  return (
    <FormSheet form={form} {...sheetProps}>
      <AppText>{message}</AppText>
      {extraAction && <Button {...extraAction} />}
      <PasswordField form={form} hint={`For ${email}`} />
      <Button variant="link" label="Forgot password?" onPress={sendResetLink} />
    </FormSheet>
  );
}
