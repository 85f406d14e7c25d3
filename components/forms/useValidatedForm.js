import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../services/errorMessages.js';

/** A react-hook-form form whose `submit` validates with `schema` and turns a rejection into `errorMessage`. */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  return { ...form, submit: () => submit(), errorMessage: errors.root?.message, isDirty, isSubmitting };
}
