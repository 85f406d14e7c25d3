import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { useValidatedForm } from '../../components/forms/useValidatedForm.js';
import { Logo } from '../../components/Logo.js';
import { ScrollScreen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { signInFormSchema } from '../../models/formSchemas.js';
import { useStores } from '../../stores/StoresContext.js';
import { SPACING } from '../../theme/tokens.js';
import { EmailField, PasswordField } from './AccountFields.js';

export function SignInScreen({ navigation }) {
  const { account } = useStores();
  const form = useValidatedForm({
    schema: signInFormSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: account.signIn,
  });
  const openScreen = (name) => () => navigation.navigate(name, { email: form.getValues('email') });
  return (
    <ScrollScreen headerless>
      <Stack gap="sm" style={styles.brand}>
        <Logo size={88} />
        <AppText variant="title">Pipitpoint</AppText>
        <AppText color="mutedText" centered>
          Point counts, owl routes and breeding atlases, with or without a signal.
        </AppText>
      </Stack>
      <EmailField form={form} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField form={form} />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Create account" onPress={openScreen('CreateAccount')} />
      <Button variant="link" label="Forgot password?" onPress={openScreen('ResetPassword')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', paddingVertical: SPACING.xxl } });
