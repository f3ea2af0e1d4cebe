// Generated from server/openapi.json by `npm run generate`. Do not edit.

import { definePagedQuery } from '../definePagedQuery';
import type * as Types from './endpoints';
import { generatedApi } from './endpoints';

export const pagedApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listAttachmentsPages: definePagedQuery<
      Types.ListAttachmentsApiResponse,
      Types.ListAttachmentsApiArg
    >(build, ['Archive'], ({ recordType, recordId, ...params }) => ({
      url: `/attachments/${recordType}/${recordId}`,
      params,
    })),
    listDocumentUsagesPages: definePagedQuery<
      Types.ListDocumentUsagesApiResponse,
      Types.ListDocumentUsagesApiArg
    >(build, ['Archive'], ({ id, ...params }) => ({
      url: `/archive/documents/${id}/usages`,
      params,
    })),
    listDocumentsPages: definePagedQuery<Types.ListDocumentsApiResponse, Types.ListDocumentsApiArg>(
      build,
      ['Archive'],
      params => ({ url: `/archive/documents`, params }),
    ),
    listFoldersPages: definePagedQuery<Types.ListFoldersApiResponse, Types.ListFoldersApiArg>(
      build,
      ['Archive'],
      params => ({ url: `/archive/folders`, params }),
    ),
    listCurrentAccountsPages: definePagedQuery<
      Types.ListCurrentAccountsApiResponse,
      Types.ListCurrentAccountsApiArg
    >(build, ['Finance'], params => ({ url: `/finance/accounts`, params })),
    listStatementEntriesPages: definePagedQuery<
      Types.ListStatementEntriesApiResponse,
      Types.ListStatementEntriesApiArg
    >(build, ['Finance'], ({ id, ...params }) => ({
      url: `/finance/accounts/${id}/entries`,
      params,
    })),
    listFormTemplatesPages: definePagedQuery<
      Types.ListFormTemplatesApiResponse,
      Types.ListFormTemplatesApiArg
    >(build, ['Forms'], params => ({ url: `/forms/templates`, params })),
    listFormSubmissionsPages: definePagedQuery<
      Types.ListFormSubmissionsApiResponse,
      Types.ListFormSubmissionsApiArg
    >(build, ['Forms'], ({ id, ...params }) => ({
      url: `/forms/templates/${id}/submissions`,
      params,
    })),
    listInvitesPages: definePagedQuery<Types.ListInvitesApiResponse, Types.ListInvitesApiArg>(
      build,
      ['Members'],
      params => ({ url: `/invites`, params }),
    ),
    listLeaveBalancesPages: definePagedQuery<
      Types.ListLeaveBalancesApiResponse,
      Types.ListLeaveBalancesApiArg
    >(build, ['Leave'], params => ({ url: `/leave/balances`, params })),
    listLeaveRequestsPages: definePagedQuery<
      Types.ListLeaveRequestsApiResponse,
      Types.ListLeaveRequestsApiArg
    >(build, ['Leave'], params => ({ url: `/leave/requests`, params })),
    listLeaveApprovalsPages: definePagedQuery<
      Types.ListLeaveApprovalsApiResponse,
      Types.ListLeaveApprovalsApiArg
    >(build, ['Leave'], params => ({ url: `/leave/approvals`, params })),
    listMembersPages: definePagedQuery<Types.ListMembersApiResponse, Types.ListMembersApiArg>(
      build,
      ['Members'],
      params => ({ url: `/members`, params }),
    ),
    listNotificationsPages: definePagedQuery<
      Types.ListNotificationsApiResponse,
      Types.ListNotificationsApiArg
    >(build, ['Notifications'], params => ({ url: `/notifications`, params })),
    listStockItemsPages: definePagedQuery<
      Types.ListStockItemsApiResponse,
      Types.ListStockItemsApiArg
    >(build, ['Stock'], params => ({ url: `/stock/items`, params })),
    listStockMovementsPages: definePagedQuery<
      Types.ListStockMovementsApiResponse,
      Types.ListStockMovementsApiArg
    >(build, ['Stock'], ({ id, ...params }) => ({ url: `/stock/items/${id}/movements`, params })),
    listTasksPages: definePagedQuery<Types.ListTasksApiResponse, Types.ListTasksApiArg>(
      build,
      ['Tasks'],
      params => ({ url: `/tasks`, params }),
    ),
    listTaskCommentsPages: definePagedQuery<
      Types.ListTaskCommentsApiResponse,
      Types.ListTaskCommentsApiArg
    >(build, ['Tasks'], ({ id, ...params }) => ({ url: `/tasks/${id}/comments`, params })),
  }),
});

export const {
  useListAttachmentsPagesInfiniteQuery,
  useListDocumentUsagesPagesInfiniteQuery,
  useListDocumentsPagesInfiniteQuery,
  useListFoldersPagesInfiniteQuery,
  useListCurrentAccountsPagesInfiniteQuery,
  useListStatementEntriesPagesInfiniteQuery,
  useListFormTemplatesPagesInfiniteQuery,
  useListFormSubmissionsPagesInfiniteQuery,
  useListInvitesPagesInfiniteQuery,
  useListLeaveBalancesPagesInfiniteQuery,
  useListLeaveRequestsPagesInfiniteQuery,
  useListLeaveApprovalsPagesInfiniteQuery,
  useListMembersPagesInfiniteQuery,
  useListNotificationsPagesInfiniteQuery,
  useListStockItemsPagesInfiniteQuery,
  useListStockMovementsPagesInfiniteQuery,
  useListTasksPagesInfiniteQuery,
  useListTaskCommentsPagesInfiniteQuery,
} = pagedApi;
