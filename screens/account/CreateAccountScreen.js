import { AppText } from '../../components/AppText.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { useValidatedForm } from '../../components/forms/useValidatedForm.js';
import { ScrollScreen } from '../../components/Screen.js';
import { createAccountFormSchema, MIN_PASSWORD_LENGTH } from '../../models/formSchemas.js';
import { useStores } from '../../stores/StoresContext.js';
import { EmailField, PasswordField } from './AccountFields.js';

export function CreateAccountScreen({ route }) {
  const { account } = useStores();
  const form = useValidatedForm({
    schema: createAccountFormSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    onSubmit: account.createAccount,
  });
  return (
    <ScrollScreen>
      <AppText>An account is free. It lets you join projects and send in your counts.</AppText>
      <TextField
        form={form}
        name="displayName"
        label="Name"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField form={form} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        form={form}
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      />
      <SubmitButton form={form} label="Create account" />
    </ScrollScreen>
  );
}
