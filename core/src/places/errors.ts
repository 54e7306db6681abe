import type { ErrorCatalog } from '../contract/errorCatalog';

export const placeErrors = {
  private_site_limit: {
    status: 409,
    message: 'The member has the maximum number of private sites.',
  },
  site_is_public: { status: 409, message: 'A catalogue site changes only through a proposal.' },
  site_proposal_empty: { status: 422, message: 'A correction needs at least one changed field.' },
  site_proposal_open: { status: 409, message: 'The member has an open proposal for this site.' },
  site_proposal_decided: { status: 409, message: 'The proposal has already been decided.' },
} satisfies ErrorCatalog;
