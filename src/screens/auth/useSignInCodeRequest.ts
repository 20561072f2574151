import { useSignInCodeMutation } from '../../api/auth';
import { SECOND_MS } from '../../domain/time';
import { signInCodeSent } from '../../store/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns a function that has a code e-mailed and records when another may be requested. */
export function useSignInCodeRequest(): (email: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const companyCode = useAppSelector(
    state => state.account.company?.code ?? '',
  );
  const signInCodeMutation = useSignInCodeMutation();

  return async email => {
    const { resendAfterSeconds } = await signInCodeMutation.mutateAsync({
      companyCode,
      email,
    });
    const sentAtMs = Date.now();
    dispatch(
      signInCodeSent({
        email,
        sentAtMs,
        resendAtMs: sentAtMs + resendAfterSeconds * SECOND_MS,
      }),
    );
  };
}
