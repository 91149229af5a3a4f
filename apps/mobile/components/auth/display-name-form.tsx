import { zodResolver } from "@hookform/resolvers/zod";
import { useUpdateMe } from "@stillin/api-client/me";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/common/form-text-field";
import { displayNameFormSchema } from "@/lib/auth-schemas";
import { getErrorMessage } from "@/lib/error-messages";

export function useDisplayNameForm(displayName: string, onSaved?: () => void) {
  const updateMe = useUpdateMe();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const submitValues = handleSubmit((values) => {
    if (!updateMe.isPending) updateMe.mutate(values, { onSuccess: onSaved });
  });
  return {
    control,
    isSaving: updateMe.isPending,
    error: updateMe.isError ? getErrorMessage(updateMe.error, "auth") : undefined,
    submitName: () => void submitValues(),
  };
}

interface DisplayNameFieldProps {
  form: ReturnType<typeof useDisplayNameForm>;
  label: string;
  hint?: string;
}

export function DisplayNameField({ form, label, hint }: DisplayNameFieldProps) {
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={label}
      hint={hint}
      error={form.error}
      autoFocus
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submitName}
    />
  );
}
