import { pagedApi } from './generated/pagedEndpoints';

/** Structural sharing copies objects by assignment, which drops an answer keyed `__proto__`. */
export const formSubmissionApi = pagedApi.enhanceEndpoints({
  endpoints: {
    getFormSubmission: { structuralSharing: false },
    listFormSubmissionsPages: { structuralSharing: false },
  },
});

export const { useGetFormSubmissionQuery, useListFormSubmissionsPagesInfiniteQuery } =
  formSubmissionApi;
