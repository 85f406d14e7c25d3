import { TextField } from '../../components/forms/TextField.js';

export const EmailField = (props) => (
  <TextField
    name="email"
    label="Email"
    keyboardType="email-address"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export const PasswordField = ({ form, ...props }) => (
  <TextField
    form={form}
    name="password"
    label="Password"
    secureTextEntry
    autoComplete="current-password"
    autoCapitalize="none"
    onSubmitEditing={form.submit}
    {...props}
  />
);
