import {useState} from 'react';
import {
  useSession,
  useSessionManager,
} from '@/entities/session/model/SessionContext';
import type {SignInError} from '@/entities/session/model/signInError';
import type {LoginRequest} from '@/shared/api/types';
import {normalizeUserText} from '@/shared/lib/userText';
import {updatePreferences, usePreferences} from '@/shared/preferences';

export type FieldName = keyof LoginRequest;

export function useSignInForm() {
  const sessionManager = useSessionManager();
  const endReason = useSession(session => session.endReason);
  const [values, setValues] = useState<LoginRequest>(() => ({
    organization_code: usePreferences.getState().lastOrganizationCode,
    username: '',
    password: '',
  }));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<SignInError | null>(
    endReason === 'disabled' ? 'account_disabled' : null,
  );

  // Spaces can be part of a password.
  const credentials: LoginRequest = {
    organization_code: normalizeUserText(values.organization_code),
    username: normalizeUserText(values.username),
    password: values.password,
  };

  function setValue(name: FieldName, value: string) {
    setValues(current => ({...current, [name]: value}));
    setError(null);
  }

  async function submitForm() {
    setHasSubmitted(true);
    if (isSubmitting || Object.values(credentials).includes('')) {
      return;
    }
    setError(null);
    setIsSubmitting(true);
    const signInError = await sessionManager.signIn(credentials);
    if (signInError === null) {
      updatePreferences({lastOrganizationCode: credentials.organization_code});
    }
    setError(signInError);
    setIsSubmitting(false);
  }

  return {
    values,
    setValue,
    isMissing: (name: FieldName) => hasSubmitted && credentials[name] === '',
    error,
    hasSessionExpired: endReason === 'expired',
    isSubmitting,
    submitForm,
  };
}
