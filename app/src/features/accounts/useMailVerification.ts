import type { AddressClaim, MailProof } from '@sumbi/core/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../../services/api/apiClient';

export interface AddressClaimState {
  /** Repeats the last request with the reader's answer to `address_unconfirmed`. */
  submitClaim(claim: AddressClaim): void;
  isPending: boolean;
  error: Error | null;
}

export interface MailVerification<Request> extends AddressClaimState {
  submitRequest(request: Request): void;
  needsAddressClaim: boolean;
}

/** Runs a request that carries a mail's token or code, and its follow-up for an unconfirmed address. */
export function useMailVerification<Request extends MailProof & AddressClaim>(
  sendRequest: (request: Request) => Promise<void>,
): MailVerification<Request> {
  const [refusedRequest, setRefusedRequest] = useState<Request | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    meta: { handlesError: true },
    onError: (refusal, request) => {
      if (hasErrorCode(refusal, 'address_unconfirmed')) setRefusedRequest(request);
    },
  });
  return {
    isPending,
    error: hasErrorCode(error, 'address_unconfirmed') ? null : error,
    needsAddressClaim: refusedRequest !== null,
    submitRequest: mutate,
    submitClaim: (claim) => {
      if (refusedRequest) mutate({ ...refusedRequest, ...claim });
    },
  };
}
