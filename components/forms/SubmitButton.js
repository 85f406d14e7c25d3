import { Banner } from '../Banner.js';
import { Button } from '../Button.js';

/** The primary button of a `useValidatedForm` form, below the error of its last submission. */
export function SubmitButton({ form, label, variant = 'primary' }) {
  return (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      <Button variant={variant} label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
