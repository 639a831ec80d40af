import { LOGIN_CODE_LENGTH, type CalendarDate } from '@poluchka/domain';
import { useState } from 'react';
import { useAppDependencies } from '../../global/AppDependencies';
import { useCallable } from '../../services/firebase/callables';
import { getErrorDetails } from '../../services/firebase/errorDetails';
import { useSignIn } from '../../services/session/useSignIn';
import { useCountdown } from './useCountdown';

export interface SignInFlow {
  step: 'phone' | 'code' | 'birthDate';
  /** The E.164 number of the last code request, or an empty string. */
  phone: string;
  code: string;
  /** The last failure that neither a step nor a countdown represents. */
  error: Error | null;
  isRequestingCode: boolean;
  isVerifying: boolean;
  resendSeconds: number;
  lockSeconds: number;
  requestCode: (phone: string) => void;
  /** Verifies the code as soon as it is complete. */
  changeCode: (code: string) => void;
  retryVerification: () => void;
  submitBirthDate: (birthDate: CalendarDate) => void;
  returnToPhoneStep: () => void;
}

/** The countdowns are informational: the server alone decides whether the lock has ended. */
export function useSignInFlow(): SignInFlow {
  const { haptics } = useAppDependencies();
  const codeRequest = useCallable('requestCode');
  const signIn = useSignIn();
  const resendCountdown = useCountdown();
  const lockCountdown = useCountdown();
  const [step, setStep] = useState<SignInFlow['step']>('phone');
  const [phone, setPhone] = useState('');
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  // After a successful sign-in, the screen stays mounted until the session state changes.
  const isVerifying = signIn.isPending || signIn.isSuccess;

  function openCodeStep(): void {
    setCode('');
    setStep('code');
  }

  function handleRequestError(requestError: Error): void {
    const { code: errorCode, retryAfterSeconds = 0 } = getErrorDetails(requestError);
    if (errorCode === 'code_locked') {
      lockCountdown.setDuration(retryAfterSeconds);
      openCodeStep();
      return;
    }
    // In both cases the server has a valid code, which can still arrive.
    if (errorCode === 'resend_too_soon' || errorCode === 'sms_unavailable') {
      resendCountdown.setDuration(retryAfterSeconds);
      openCodeStep();
    }
    if (errorCode !== 'resend_too_soon') setError(requestError);
  }

  function requestCode(requestedPhone: string): void {
    if (codeRequest.isPending) return;
    setError(null);
    setPhone(requestedPhone);
    lockCountdown.setDuration(0);
    codeRequest.mutate(
      { phone: requestedPhone },
      {
        onSuccess: ({ resendAfterSeconds }) => {
          resendCountdown.setDuration(resendAfterSeconds);
          openCodeStep();
        },
        onError: handleRequestError,
      },
    );
  }

  function handleVerificationError(verificationError: Error): void {
    const { code: errorCode, retryAfterSeconds = 0 } = getErrorDetails(verificationError);
    if (errorCode !== 'network') {
      lockCountdown.setDuration(errorCode === 'code_locked' ? retryAfterSeconds : 0);
    }
    if (errorCode === 'birth_date_required') {
      setStep('birthDate');
      return;
    }
    haptics.playFeedback('error');
    if (['code_incorrect', 'code_expired', 'code_locked'].includes(errorCode)) openCodeStep();
    if (errorCode !== 'code_locked') setError(verificationError);
  }

  function verifyCode(enteredCode: string, birthDate?: CalendarDate): void {
    if (isVerifying) return;
    setError(null);
    signIn.mutate({ phone, code: enteredCode, birthDate }, { onError: handleVerificationError });
  }

  function changeCode(enteredCode: string): void {
    if (isVerifying || enteredCode === code) return;
    setCode(enteredCode);
    if (enteredCode.length === LOGIN_CODE_LENGTH) verifyCode(enteredCode);
  }

  function returnToPhoneStep(): void {
    // Resetting detaches the callbacks of a pending request, which would change the step again.
    codeRequest.reset();
    signIn.reset();
    setError(null);
    setStep('phone');
  }

  return {
    step,
    phone,
    code,
    error,
    isRequestingCode: codeRequest.isPending,
    isVerifying,
    resendSeconds: resendCountdown.remainingSeconds,
    lockSeconds: lockCountdown.remainingSeconds,
    requestCode,
    changeCode,
    retryVerification: () => verifyCode(code),
    submitBirthDate: (birthDate) => verifyCode(code, birthDate),
    returnToPhoneStep,
  };
}
