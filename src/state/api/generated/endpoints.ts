// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'Archive',
  'Files',
  'Company',
  'Leave',
  'Exports',
  'Finance',
  'Forms',
  'Home',
  'Imports',
  'Members',
  'Notifications',
  'Passkeys',
  'Search',
  'Stock',
  'Tasks',
  'User',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listAttachments: build.query<ListAttachmentsApiResponse, ListAttachmentsApiArg>({
        query: queryArg => ({
          url: `/attachments/${queryArg.recordType}/${queryArg.recordId}`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Archive'],
      }),
      attachDocument: build.mutation<AttachDocumentApiResponse, AttachDocumentApiArg>({
        query: queryArg => ({
          url: `/attachments/${queryArg.recordType}/${queryArg.recordId}/${queryArg.documentId}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Archive'],
      }),
      detachDocument: build.mutation<DetachDocumentApiResponse, DetachDocumentApiArg>({
        query: queryArg => ({
          url: `/attachments/${queryArg.recordType}/${queryArg.recordId}/${queryArg.documentId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Archive'],
      }),
      listDocumentUsages: build.query<ListDocumentUsagesApiResponse, ListDocumentUsagesApiArg>({
        query: queryArg => ({
          url: `/archive/documents/${queryArg.id}/usages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Archive'],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
        query: queryArg => ({
          url: `/archive/documents`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            folder: queryArg.folder,
          },
        }),
        providesTags: ['Archive'],
      }),
      createDocument: build.mutation<CreateDocumentApiResponse, CreateDocumentApiArg>({
        query: queryArg => ({
          url: `/archive/documents`,
          method: 'POST',
          body: queryArg.createDocumentInput,
        }),
        invalidatesTags: ['Archive'],
      }),
      getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
        query: queryArg => ({ url: `/archive/documents/${queryArg.id}` }),
        providesTags: ['Archive'],
      }),
      updateDocument: build.mutation<UpdateDocumentApiResponse, UpdateDocumentApiArg>({
        query: queryArg => ({
          url: `/archive/documents/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateDocumentInput,
        }),
        invalidatesTags: ['Archive'],
      }),
      deleteDocumentFile: build.mutation<DeleteDocumentFileApiResponse, DeleteDocumentFileApiArg>({
        query: queryArg => ({
          url: `/archive/files/${queryArg.fileRef}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Archive'],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: queryArg => ({ url: `/archive/files/${queryArg.fileRef}` }),
        providesTags: ['Files'],
      }),
      listFolders: build.query<ListFoldersApiResponse, ListFoldersApiArg>({
        query: queryArg => ({
          url: `/archive/folders`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Archive'],
      }),
      listTags: build.query<ListTagsApiResponse, ListTagsApiArg>({
        query: () => ({ url: `/archive/tags` }),
        providesTags: ['Archive'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: queryArg => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.requestPasswordResetInput,
        }),
        invalidatesTags: [],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: queryArg => ({
          url: `/auth/password-reset/confirm`,
          method: 'POST',
          body: queryArg.confirmPasswordResetInput,
        }),
        invalidatesTags: [],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: queryArg => ({
          url: `/me/password`,
          method: 'POST',
          body: queryArg.changePasswordInput,
        }),
        invalidatesTags: [],
      }),
      requestEmailChange: build.mutation<RequestEmailChangeApiResponse, RequestEmailChangeApiArg>({
        query: queryArg => ({
          url: `/me/email-change`,
          method: 'POST',
          body: queryArg.requestEmailChangeInput,
        }),
        invalidatesTags: [],
      }),
      confirmEmailChange: build.mutation<ConfirmEmailChangeApiResponse, ConfirmEmailChangeApiArg>({
        query: queryArg => ({
          url: `/me/email-change/confirm`,
          method: 'POST',
          body: queryArg.confirmEmailChangeInput,
        }),
        invalidatesTags: [],
      }),
      createSignUpOptions: build.mutation<
        CreateSignUpOptionsApiResponse,
        CreateSignUpOptionsApiArg
      >({
        query: queryArg => ({
          url: `/auth/passkey/register/options`,
          method: 'POST',
          body: queryArg.signUpProfile,
        }),
        invalidatesTags: [],
      }),
      signUpWithPasskey: build.mutation<SignUpWithPasskeyApiResponse, SignUpWithPasskeyApiArg>({
        query: queryArg => ({
          url: `/auth/passkey/register`,
          method: 'POST',
          body: queryArg.passkeySignUpInput,
        }),
        invalidatesTags: [],
      }),
      createSignInOptions: build.mutation<
        CreateSignInOptionsApiResponse,
        CreateSignInOptionsApiArg
      >({
        query: () => ({ url: `/auth/passkey/assert/options`, method: 'POST' }),
        invalidatesTags: [],
      }),
      signInWithPasskey: build.mutation<SignInWithPasskeyApiResponse, SignInWithPasskeyApiArg>({
        query: queryArg => ({
          url: `/auth/passkey/assert`,
          method: 'POST',
          body: queryArg.passkeySignInInput,
        }),
        invalidatesTags: [],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: queryArg => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signUpInput,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: queryArg => ({
          url: `/auth/signin`,
          method: 'POST',
          body: queryArg.signInInput,
        }),
        invalidatesTags: [],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: queryArg => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshInput,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: 'POST' }),
        invalidatesTags: [],
      }),
      createCompany: build.mutation<CreateCompanyApiResponse, CreateCompanyApiArg>({
        query: queryArg => ({
          url: `/companies`,
          method: 'POST',
          body: queryArg.createCompanyInput,
        }),
        invalidatesTags: ['Company'],
      }),
      getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
        query: () => ({ url: `/company` }),
        providesTags: ['Company'],
      }),
      updateCompany: build.mutation<UpdateCompanyApiResponse, UpdateCompanyApiArg>({
        query: queryArg => ({
          url: `/company`,
          method: 'PATCH',
          body: queryArg.updateCompanyInput,
        }),
        invalidatesTags: ['Company', 'Leave'],
      }),
      deleteCompany: build.mutation<DeleteCompanyApiResponse, DeleteCompanyApiArg>({
        query: queryArg => ({
          url: `/company`,
          method: 'DELETE',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: [],
      }),
      getCompanyOptions: build.query<GetCompanyOptionsApiResponse, GetCompanyOptionsApiArg>({
        query: () => ({ url: `/companies/options` }),
        providesTags: [],
      }),
      createCrashReport: build.mutation<CreateCrashReportApiResponse, CreateCrashReportApiArg>({
        query: queryArg => ({
          url: `/diagnostics`,
          method: 'POST',
          body: queryArg.crashReport,
        }),
        invalidatesTags: [],
      }),
      exportStockItems: build.query<ExportStockItemsApiResponse, ExportStockItemsApiArg>({
        query: queryArg => ({
          url: `/exports/stock-items`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportStockMovements: build.query<
        ExportStockMovementsApiResponse,
        ExportStockMovementsApiArg
      >({
        query: queryArg => ({
          url: `/exports/stock-movements`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
            from: queryArg['from'],
            to: queryArg.to,
            itemId: queryArg.itemId,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportStockLabels: build.query<ExportStockLabelsApiResponse, ExportStockLabelsApiArg>({
        query: queryArg => ({
          url: `/exports/stock-labels`,
          params: {
            locale: queryArg.locale,
            itemId: queryArg.itemId,
            search: queryArg.search,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportBalances: build.query<ExportBalancesApiResponse, ExportBalancesApiArg>({
        query: queryArg => ({
          url: `/exports/accounts`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportStatement: build.query<ExportStatementApiResponse, ExportStatementApiArg>({
        query: queryArg => ({
          url: `/exports/accounts/${queryArg.id}/statement`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportReceipt: build.query<ExportReceiptApiResponse, ExportReceiptApiArg>({
        query: queryArg => ({
          url: `/exports/entries/${queryArg.id}/receipt`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportFormSubmissions: build.query<
        ExportFormSubmissionsApiResponse,
        ExportFormSubmissionsApiArg
      >({
        query: queryArg => ({
          url: `/exports/templates/${queryArg.id}/submissions`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportFormSubmission: build.query<
        ExportFormSubmissionApiResponse,
        ExportFormSubmissionApiArg
      >({
        query: queryArg => ({
          url: `/exports/submissions/${queryArg.id}`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportLeave: build.query<ExportLeaveApiResponse, ExportLeaveApiArg>({
        query: queryArg => ({
          url: `/exports/leave`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Exports'],
      }),
      exportCompany: build.query<ExportCompanyApiResponse, ExportCompanyApiArg>({
        query: () => ({ url: `/exports/company` }),
        providesTags: ['Exports'],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: queryArg => ({
          url: `/archive/uploads`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Files'],
      }),
      combinePages: build.mutation<CombinePagesApiResponse, CombinePagesApiArg>({
        query: queryArg => ({
          url: `/archive/uploads/combine`,
          method: 'POST',
          body: queryArg.combinePagesInput,
        }),
        invalidatesTags: ['Files'],
      }),
      downloadThumbnail: build.query<DownloadThumbnailApiResponse, DownloadThumbnailApiArg>({
        query: queryArg => ({
          url: `/archive/files/${queryArg.fileRef}/thumbnail`,
        }),
        providesTags: ['Files'],
      }),
      listCurrentAccounts: build.query<ListCurrentAccountsApiResponse, ListCurrentAccountsApiArg>({
        query: queryArg => ({
          url: `/finance/accounts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            kind: queryArg.kind,
            archived: queryArg.archived,
            overdue: queryArg.overdue,
          },
        }),
        providesTags: ['Finance'],
      }),
      createCurrentAccount: build.mutation<
        CreateCurrentAccountApiResponse,
        CreateCurrentAccountApiArg
      >({
        query: queryArg => ({
          url: `/finance/accounts`,
          method: 'POST',
          body: queryArg.createCurrentAccountInput,
        }),
        invalidatesTags: ['Finance'],
      }),
      getCurrentAccount: build.query<GetCurrentAccountApiResponse, GetCurrentAccountApiArg>({
        query: queryArg => ({ url: `/finance/accounts/${queryArg.id}` }),
        providesTags: ['Finance'],
      }),
      updateCurrentAccount: build.mutation<
        UpdateCurrentAccountApiResponse,
        UpdateCurrentAccountApiArg
      >({
        query: queryArg => ({
          url: `/finance/accounts/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateCurrentAccountInput,
        }),
        invalidatesTags: ['Finance'],
      }),
      deleteCurrentAccount: build.mutation<
        DeleteCurrentAccountApiResponse,
        DeleteCurrentAccountApiArg
      >({
        query: queryArg => ({
          url: `/finance/accounts/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Finance'],
      }),
      listStatementEntries: build.query<
        ListStatementEntriesApiResponse,
        ListStatementEntriesApiArg
      >({
        query: queryArg => ({
          url: `/finance/accounts/${queryArg.id}/entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Finance'],
      }),
      createFinanceEntry: build.mutation<CreateFinanceEntryApiResponse, CreateFinanceEntryApiArg>({
        query: queryArg => ({
          url: `/finance/accounts/${queryArg.id}/entries`,
          method: 'POST',
          body: queryArg.createFinanceEntryInput,
        }),
        invalidatesTags: ['Finance'],
      }),
      getFinanceEntry: build.query<GetFinanceEntryApiResponse, GetFinanceEntryApiArg>({
        query: queryArg => ({ url: `/finance/entries/${queryArg.id}` }),
        providesTags: ['Finance'],
      }),
      voidFinanceEntry: build.mutation<VoidFinanceEntryApiResponse, VoidFinanceEntryApiArg>({
        query: queryArg => ({
          url: `/finance/entries/${queryArg.id}/void`,
          method: 'POST',
          body: queryArg.voidFinanceEntryInput,
        }),
        invalidatesTags: ['Finance'],
      }),
      getFinanceInsights: build.query<GetFinanceInsightsApiResponse, GetFinanceInsightsApiArg>({
        query: () => ({ url: `/finance/insights` }),
        providesTags: ['Finance'],
      }),
      listFormTemplates: build.query<ListFormTemplatesApiResponse, ListFormTemplatesApiArg>({
        query: queryArg => ({
          url: `/forms/templates`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
          },
        }),
        providesTags: ['Forms'],
      }),
      createFormTemplate: build.mutation<CreateFormTemplateApiResponse, CreateFormTemplateApiArg>({
        query: queryArg => ({
          url: `/forms/templates`,
          method: 'POST',
          body: queryArg.createFormTemplateInput,
        }),
        invalidatesTags: ['Forms'],
      }),
      getFormTemplate: build.query<GetFormTemplateApiResponse, GetFormTemplateApiArg>({
        query: queryArg => ({ url: `/forms/templates/${queryArg.id}` }),
        providesTags: ['Forms'],
      }),
      updateFormTemplate: build.mutation<UpdateFormTemplateApiResponse, UpdateFormTemplateApiArg>({
        query: queryArg => ({
          url: `/forms/templates/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateFormTemplateInput,
        }),
        invalidatesTags: ['Forms'],
      }),
      publishFormTemplate: build.mutation<
        PublishFormTemplateApiResponse,
        PublishFormTemplateApiArg
      >({
        query: queryArg => ({
          url: `/forms/templates/${queryArg.id}/publish`,
          method: 'POST',
        }),
        invalidatesTags: ['Forms'],
      }),
      retireFormTemplate: build.mutation<RetireFormTemplateApiResponse, RetireFormTemplateApiArg>({
        query: queryArg => ({
          url: `/forms/templates/${queryArg.id}/retire`,
          method: 'POST',
        }),
        invalidatesTags: ['Forms'],
      }),
      discardFormTemplateDraft: build.mutation<
        DiscardFormTemplateDraftApiResponse,
        DiscardFormTemplateDraftApiArg
      >({
        query: queryArg => ({
          url: `/forms/templates/${queryArg.id}/draft`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Forms'],
      }),
      listFormSubmissions: build.query<ListFormSubmissionsApiResponse, ListFormSubmissionsApiArg>({
        query: queryArg => ({
          url: `/forms/templates/${queryArg.id}/submissions`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Forms'],
      }),
      createFormSubmission: build.mutation<
        CreateFormSubmissionApiResponse,
        CreateFormSubmissionApiArg
      >({
        query: queryArg => ({
          url: `/forms/templates/${queryArg.id}/submissions`,
          method: 'POST',
          body: queryArg.createFormSubmissionInput,
        }),
        invalidatesTags: ['Forms'],
      }),
      getFormSubmission: build.query<GetFormSubmissionApiResponse, GetFormSubmissionApiArg>({
        query: queryArg => ({ url: `/forms/submissions/${queryArg.id}` }),
        providesTags: ['Forms'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      getHomeSummary: build.query<GetHomeSummaryApiResponse, GetHomeSummaryApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ['Home', 'Finance', 'Leave'],
      }),
      importStockItems: build.mutation<ImportStockItemsApiResponse, ImportStockItemsApiArg>({
        query: queryArg => ({
          url: `/imports/stock-items`,
          method: 'POST',
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
            columns: queryArg.columns,
            decimalMark: queryArg.decimalMark,
            encoding: queryArg.encoding,
            sheetIndex: queryArg.sheetIndex,
            isStockCount: queryArg.isStockCount,
          },
        }),
        invalidatesTags: ['Imports'],
      }),
      downloadStockImportTemplate: build.query<
        DownloadStockImportTemplateApiResponse,
        DownloadStockImportTemplateApiArg
      >({
        query: queryArg => ({
          url: `/imports/stock-items/template`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
          },
        }),
        providesTags: ['Imports'],
      }),
      importAccounts: build.mutation<ImportAccountsApiResponse, ImportAccountsApiArg>({
        query: queryArg => ({
          url: `/imports/accounts`,
          method: 'POST',
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
            columns: queryArg.columns,
            decimalMark: queryArg.decimalMark,
            encoding: queryArg.encoding,
            sheetIndex: queryArg.sheetIndex,
          },
        }),
        invalidatesTags: ['Imports'],
      }),
      downloadAccountImportTemplate: build.query<
        DownloadAccountImportTemplateApiResponse,
        DownloadAccountImportTemplateApiArg
      >({
        query: queryArg => ({
          url: `/imports/accounts/template`,
          params: {
            locale: queryArg.locale,
            format: queryArg.format,
          },
        }),
        providesTags: ['Imports'],
      }),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: queryArg => ({
          url: `/invites`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Members'],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
        query: queryArg => ({
          url: `/invites`,
          method: 'POST',
          body: queryArg.createInviteInput,
        }),
        invalidatesTags: ['Members'],
      }),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
        query: queryArg => ({
          url: `/invites/accept`,
          method: 'POST',
          body: queryArg.acceptInviteInput,
        }),
        invalidatesTags: [],
      }),
      resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
        query: queryArg => ({
          url: `/invites/${queryArg.id}/resend`,
          method: 'POST',
        }),
        invalidatesTags: ['Members'],
      }),
      createInviteCode: build.mutation<CreateInviteCodeApiResponse, CreateInviteCodeApiArg>({
        query: queryArg => ({
          url: `/invites/${queryArg.id}/code`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
        query: queryArg => ({
          url: `/invites/${queryArg.id}/revoke`,
          method: 'POST',
        }),
        invalidatesTags: ['Members'],
      }),
      getLeaveBalance: build.query<GetLeaveBalanceApiResponse, GetLeaveBalanceApiArg>({
        query: queryArg => ({
          url: `/leave/balance`,
          params: {
            year: queryArg.year,
            userId: queryArg.userId,
          },
        }),
        providesTags: ['Leave'],
      }),
      listLeaveBalances: build.query<ListLeaveBalancesApiResponse, ListLeaveBalancesApiArg>({
        query: queryArg => ({
          url: `/leave/balances`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            year: queryArg.year,
          },
        }),
        providesTags: ['Leave'],
      }),
      setLeaveEntitlement: build.mutation<
        SetLeaveEntitlementApiResponse,
        SetLeaveEntitlementApiArg
      >({
        query: queryArg => ({
          url: `/leave/members/${queryArg.userId}/entitlements/${queryArg.year}`,
          method: 'PUT',
          body: queryArg.setLeaveEntitlementInput,
        }),
        invalidatesTags: ['Leave'],
      }),
      listLeaveRequests: build.query<ListLeaveRequestsApiResponse, ListLeaveRequestsApiArg>({
        query: queryArg => ({
          url: `/leave/requests`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            status: queryArg.status,
            userId: queryArg.userId,
          },
        }),
        providesTags: ['Leave'],
      }),
      createLeaveRequest: build.mutation<CreateLeaveRequestApiResponse, CreateLeaveRequestApiArg>({
        query: queryArg => ({
          url: `/leave/requests`,
          method: 'POST',
          body: queryArg.createLeaveRequestInput,
        }),
        invalidatesTags: ['Leave'],
      }),
      listLeaveApprovals: build.query<ListLeaveApprovalsApiResponse, ListLeaveApprovalsApiArg>({
        query: queryArg => ({
          url: `/leave/approvals`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Leave'],
      }),
      previewLeaveRequest: build.query<PreviewLeaveRequestApiResponse, PreviewLeaveRequestApiArg>({
        query: queryArg => ({
          url: `/leave/preview`,
          params: {
            type: queryArg['type'],
            start: queryArg.start,
            end: queryArg.end,
            startsAtMidday: queryArg.startsAtMidday,
            endsAtMidday: queryArg.endsAtMidday,
            userId: queryArg.userId,
          },
        }),
        providesTags: ['Leave'],
      }),
      recordLeave: build.mutation<RecordLeaveApiResponse, RecordLeaveApiArg>({
        query: queryArg => ({
          url: `/leave/members/${queryArg.userId}/requests`,
          method: 'POST',
          body: queryArg.createLeaveRequestInput,
        }),
        invalidatesTags: ['Leave'],
      }),
      getLeaveRequest: build.query<GetLeaveRequestApiResponse, GetLeaveRequestApiArg>({
        query: queryArg => ({ url: `/leave/requests/${queryArg.id}` }),
        providesTags: ['Leave'],
      }),
      approveLeaveRequest: build.mutation<
        ApproveLeaveRequestApiResponse,
        ApproveLeaveRequestApiArg
      >({
        query: queryArg => ({
          url: `/leave/requests/${queryArg.id}/approve`,
          method: 'POST',
        }),
        invalidatesTags: ['Leave'],
      }),
      rejectLeaveRequest: build.mutation<RejectLeaveRequestApiResponse, RejectLeaveRequestApiArg>({
        query: queryArg => ({
          url: `/leave/requests/${queryArg.id}/reject`,
          method: 'POST',
          body: queryArg.rejectLeaveRequestInput,
        }),
        invalidatesTags: ['Leave'],
      }),
      cancelLeaveRequest: build.mutation<CancelLeaveRequestApiResponse, CancelLeaveRequestApiArg>({
        query: queryArg => ({
          url: `/leave/requests/${queryArg.id}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['Leave'],
      }),
      getLeaveMonth: build.query<GetLeaveMonthApiResponse, GetLeaveMonthApiArg>({
        query: queryArg => ({
          url: `/leave/absences`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ['Leave'],
      }),
      getWorkingCalendar: build.query<GetWorkingCalendarApiResponse, GetWorkingCalendarApiArg>({
        query: queryArg => ({
          url: `/leave/calendar`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ['Leave'],
      }),
      setWorkingWeek: build.mutation<SetWorkingWeekApiResponse, SetWorkingWeekApiArg>({
        query: queryArg => ({
          url: `/leave/calendar/week`,
          method: 'PUT',
          body: queryArg.setWorkingWeekInput,
        }),
        invalidatesTags: ['Leave'],
      }),
      setHoliday: build.mutation<SetHolidayApiResponse, SetHolidayApiArg>({
        query: queryArg => ({
          url: `/leave/calendar/holidays/${queryArg.date}`,
          method: 'PUT',
          body: queryArg.setHolidayInput,
        }),
        invalidatesTags: ['Leave'],
      }),
      removeHoliday: build.mutation<RemoveHolidayApiResponse, RemoveHolidayApiArg>({
        query: queryArg => ({
          url: `/leave/calendar/holidays/${queryArg.date}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Leave'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: queryArg => ({
          url: `/members`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Members'],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
        query: queryArg => ({
          url: `/members/${queryArg.userId}`,
          method: 'PATCH',
          body: queryArg.updateMemberInput,
        }),
        invalidatesTags: ['Members'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: queryArg => ({
          url: `/members/${queryArg.userId}`,
          method: 'DELETE',
          params: {
            reassignTasksTo: queryArg.reassignTasksTo,
          },
        }),
        invalidatesTags: [],
      }),
      transferAdmin: build.mutation<TransferAdminApiResponse, TransferAdminApiArg>({
        query: queryArg => ({
          url: `/members/${queryArg.userId}/transfer-admin`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Notifications'],
      }),
      getUnreadCount: build.query<GetUnreadCountApiResponse, GetUnreadCountApiArg>({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['Notifications'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: queryArg => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.markNotificationsReadInput,
        }),
        invalidatesTags: ['Notifications'],
      }),
      getAppleAssociation: build.query<GetAppleAssociationApiResponse, GetAppleAssociationApiArg>({
        query: () => ({ url: `/.well-known/apple-app-site-association` }),
        providesTags: [],
      }),
      getAssetLinks: build.query<GetAssetLinksApiResponse, GetAssetLinksApiArg>({
        query: () => ({ url: `/.well-known/assetlinks.json` }),
        providesTags: [],
      }),
      createReauthenticationOptions: build.mutation<
        CreateReauthenticationOptionsApiResponse,
        CreateReauthenticationOptionsApiArg
      >({
        query: () => ({ url: `/me/reauthentication/options`, method: 'POST' }),
        invalidatesTags: [],
      }),
      listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
        query: () => ({ url: `/me/passkeys` }),
        providesTags: ['Passkeys'],
      }),
      addPasskey: build.mutation<AddPasskeyApiResponse, AddPasskeyApiArg>({
        query: queryArg => ({
          url: `/me/passkeys`,
          method: 'POST',
          body: queryArg.addPasskeyInput,
        }),
        invalidatesTags: ['Passkeys'],
      }),
      createAddPasskeyOptions: build.mutation<
        CreateAddPasskeyOptionsApiResponse,
        CreateAddPasskeyOptionsApiArg
      >({
        query: queryArg => ({
          url: `/me/passkeys/options`,
          method: 'POST',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: [],
      }),
      removePasskey: build.mutation<RemovePasskeyApiResponse, RemovePasskeyApiArg>({
        query: queryArg => ({
          url: `/me/passkeys/${queryArg.id}`,
          method: 'DELETE',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: ['Passkeys'],
      }),
      searchCompany: build.query<SearchCompanyApiResponse, SearchCompanyApiArg>({
        query: queryArg => ({
          url: `/search`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ['Search', 'Archive', 'Finance', 'Forms'],
      }),
      listStockItems: build.query<ListStockItemsApiResponse, ListStockItemsApiArg>({
        query: queryArg => ({
          url: `/stock/items`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            includeArchived: queryArg.includeArchived,
          },
        }),
        providesTags: ['Stock'],
      }),
      createStockItem: build.mutation<CreateStockItemApiResponse, CreateStockItemApiArg>({
        query: queryArg => ({
          url: `/stock/items`,
          method: 'POST',
          body: queryArg.createStockItemInput,
        }),
        invalidatesTags: ['Stock'],
      }),
      getStockItem: build.query<GetStockItemApiResponse, GetStockItemApiArg>({
        query: queryArg => ({ url: `/stock/items/${queryArg.id}` }),
        providesTags: ['Stock'],
      }),
      updateStockItem: build.mutation<UpdateStockItemApiResponse, UpdateStockItemApiArg>({
        query: queryArg => ({
          url: `/stock/items/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateStockItemInput,
        }),
        invalidatesTags: ['Stock'],
      }),
      listStockMovements: build.query<ListStockMovementsApiResponse, ListStockMovementsApiArg>({
        query: queryArg => ({
          url: `/stock/items/${queryArg.id}/movements`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Stock'],
      }),
      createStockMovement: build.mutation<
        CreateStockMovementApiResponse,
        CreateStockMovementApiArg
      >({
        query: queryArg => ({
          url: `/stock/items/${queryArg.id}/movements`,
          method: 'POST',
          body: queryArg.createStockMovementInput,
        }),
        invalidatesTags: ['Stock'],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            search: queryArg.search,
            status: queryArg.status,
            assigneeId: queryArg.assigneeId,
          },
        }),
        providesTags: ['Tasks'],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          method: 'POST',
          body: queryArg.createTaskInput,
        }),
        invalidatesTags: ['Tasks'],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: queryArg => ({ url: `/tasks/${queryArg.id}` }),
        providesTags: ['Tasks'],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateTaskInput,
        }),
        invalidatesTags: ['Tasks'],
      }),
      listTaskComments: build.query<ListTaskCommentsApiResponse, ListTaskCommentsApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}/comments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Tasks'],
      }),
      createTaskComment: build.mutation<CreateTaskCommentApiResponse, CreateTaskCommentApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}/comments`,
          method: 'POST',
          body: queryArg.createTaskCommentInput,
        }),
        invalidatesTags: ['Tasks'],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['User', 'Company', 'Members'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.updateProfileInput,
        }),
        invalidatesTags: ['User', 'Members'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'DELETE',
          body: queryArg.reauthentication,
        }),
        invalidatesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAttachmentsApiResponse = /** status 200 OK */ ArchiveDocumentPage;
export type ListAttachmentsApiArg = {
  recordType: AttachmentRecordType;
  recordId: string;
  limit?: number;
  cursor?: string;
};
export type AttachDocumentApiResponse = unknown;
export type AttachDocumentApiArg = {
  recordType: AttachmentRecordType;
  recordId: string;
  documentId: string;
};
export type DetachDocumentApiResponse = unknown;
export type DetachDocumentApiArg = {
  recordType: AttachmentRecordType;
  recordId: string;
  documentId: string;
};
export type ListDocumentUsagesApiResponse = /** status 200 OK */ DocumentUsagePage;
export type ListDocumentUsagesApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type ListDocumentsApiResponse = /** status 200 OK */ ArchiveDocumentPage;
export type ListDocumentsApiArg = {
  limit?: number;
  cursor?: string;
  search?: string;
  folder?: string;
};
export type CreateDocumentApiResponse =
  | /** status 200 Replay of an applied request */ ArchiveDocument
  | /** status 201 Created */ ArchiveDocument;
export type CreateDocumentApiArg = {
  createDocumentInput: CreateDocumentInput;
};
export type GetDocumentApiResponse = /** status 200 OK */ ArchiveDocumentDetail;
export type GetDocumentApiArg = {
  id: string;
};
export type UpdateDocumentApiResponse = /** status 200 OK */ ArchiveDocument;
export type UpdateDocumentApiArg = {
  id: string;
  updateDocumentInput: UpdateDocumentInput;
};
export type DeleteDocumentFileApiResponse = unknown;
export type DeleteDocumentFileApiArg = {
  fileRef: string;
};
export type DownloadFileApiResponse = /** status 200 The file */ Blob;
export type DownloadFileApiArg = {
  fileRef: string;
};
export type ListFoldersApiResponse = /** status 200 OK */ FolderPage;
export type ListFoldersApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListTagsApiResponse =
  /** status 200 The tags that the newest documents use most */ TagList;
export type ListTagsApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  requestPasswordResetInput: RequestPasswordResetInput;
};
export type ConfirmPasswordResetApiResponse = /** status 200 OK */ AuthResult;
export type ConfirmPasswordResetApiArg = {
  confirmPasswordResetInput: ConfirmPasswordResetInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordInput: ChangePasswordInput;
};
export type RequestEmailChangeApiResponse = unknown;
export type RequestEmailChangeApiArg = {
  requestEmailChangeInput: RequestEmailChangeInput;
};
export type ConfirmEmailChangeApiResponse = /** status 200 OK */ User;
export type ConfirmEmailChangeApiArg = {
  confirmEmailChangeInput: ConfirmEmailChangeInput;
};
export type CreateSignUpOptionsApiResponse = /** status 200 OK */ PasskeyOptions;
export type CreateSignUpOptionsApiArg = {
  signUpProfile: SignUpProfile;
};
export type SignUpWithPasskeyApiResponse = /** status 201 OK */ AuthResult;
export type SignUpWithPasskeyApiArg = {
  passkeySignUpInput: PasskeySignUpInput;
};
export type CreateSignInOptionsApiResponse = /** status 200 OK */ PasskeyOptions;
export type CreateSignInOptionsApiArg = void;
export type SignInWithPasskeyApiResponse = /** status 200 OK */ AuthResult;
export type SignInWithPasskeyApiArg = {
  passkeySignInInput: PasskeySignInInput;
};
export type SignUpApiResponse = /** status 201 OK */ AuthResult;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type SignInApiResponse = /** status 200 OK */ AuthResult;
export type SignInApiArg = {
  signInInput: SignInInput;
};
export type RefreshSessionApiResponse = /** status 200 OK */ TokenPair;
export type RefreshSessionApiArg = {
  refreshInput: RefreshInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type CreateCompanyApiResponse =
  /** status 200 Replay of an applied request */ Company | /** status 201 Created */ Company;
export type CreateCompanyApiArg = {
  createCompanyInput: CreateCompanyInput;
};
export type GetCompanyApiResponse = /** status 200 OK */ Company;
export type GetCompanyApiArg = void;
export type UpdateCompanyApiResponse = /** status 200 OK */ Company;
export type UpdateCompanyApiArg = {
  updateCompanyInput: UpdateCompanyInput;
};
export type DeleteCompanyApiResponse = unknown;
export type DeleteCompanyApiArg = {
  reauthentication: Reauthentication;
};
export type GetCompanyOptionsApiResponse = /** status 200 OK */ CompanyOptions;
export type GetCompanyOptionsApiArg = void;
export type CreateCrashReportApiResponse = unknown;
export type CreateCrashReportApiArg = {
  crashReport: CrashReport;
};
export type ExportStockItemsApiResponse = /** status 200 The file */ Blob;
export type ExportStockItemsApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
};
export type ExportStockMovementsApiResponse = /** status 200 The file */ Blob;
export type ExportStockMovementsApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
  from?: string;
  to?: string;
  itemId?: string;
};
export type ExportStockLabelsApiResponse = /** status 200 The file */ Blob;
export type ExportStockLabelsApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  /** Fills one sheet with the label of this item. */
  itemId?: string;
  /** Without itemId, each matching item gets one label. */
  search?: string;
};
export type ExportBalancesApiResponse = /** status 200 The file */ Blob;
export type ExportBalancesApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
};
export type ExportStatementApiResponse = /** status 200 The file */ Blob;
export type ExportStatementApiArg = {
  id: string;
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'pdf' | 'xlsx' | 'csv';
  from?: string;
  to?: string;
};
export type ExportReceiptApiResponse = /** status 200 The file */ Blob;
export type ExportReceiptApiArg = {
  id: string;
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
};
export type ExportFormSubmissionsApiResponse = /** status 200 The file */ Blob;
export type ExportFormSubmissionsApiArg = {
  id: string;
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
  from?: string;
  to?: string;
};
export type ExportFormSubmissionApiResponse = /** status 200 The file */ Blob;
export type ExportFormSubmissionApiArg = {
  id: string;
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
};
export type ExportLeaveApiResponse = /** status 200 The file */ Blob;
export type ExportLeaveApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
  from?: string;
  to?: string;
};
export type ExportCompanyApiResponse = /** status 200 The file */ Blob;
export type ExportCompanyApiArg = void;
export type UploadFileApiResponse = /** status 201 Created */ UploadedFile;
export type UploadFileApiArg = {
  body: {
    file: Blob;
  };
};
export type CombinePagesApiResponse = /** status 201 Created */ UploadedFile;
export type CombinePagesApiArg = {
  combinePagesInput: CombinePagesInput;
};
export type DownloadThumbnailApiResponse = /** status 200 The file */ Blob;
export type DownloadThumbnailApiArg = {
  fileRef: string;
};
export type ListCurrentAccountsApiResponse = /** status 200 OK */ CurrentAccountPage;
export type ListCurrentAccountsApiArg = {
  limit?: number;
  cursor?: string;
  search?: string;
  kind?: CurrentAccountKind;
  /** Lists archived accounts instead of active ones. */
  archived?: boolean;
  /** Lists only accounts with an overdue amount. */
  overdue?: boolean;
};
export type CreateCurrentAccountApiResponse =
  | /** status 200 Replay of an applied request */ CurrentAccount
  | /** status 201 Created */ CurrentAccount;
export type CreateCurrentAccountApiArg = {
  createCurrentAccountInput: CreateCurrentAccountInput;
};
export type GetCurrentAccountApiResponse = /** status 200 OK */ CurrentAccountDetail;
export type GetCurrentAccountApiArg = {
  id: string;
};
export type UpdateCurrentAccountApiResponse = /** status 200 OK */ CurrentAccount;
export type UpdateCurrentAccountApiArg = {
  id: string;
  updateCurrentAccountInput: UpdateCurrentAccountInput;
};
export type DeleteCurrentAccountApiResponse = unknown;
export type DeleteCurrentAccountApiArg = {
  id: string;
};
export type ListStatementEntriesApiResponse = /** status 200 OK */ StatementPage;
export type ListStatementEntriesApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
  from?: string;
  to?: string;
};
export type CreateFinanceEntryApiResponse =
  | /** status 200 Replay of an applied request */ FinanceEntryDetail
  | /** status 201 Created */ FinanceEntryDetail;
export type CreateFinanceEntryApiArg = {
  id: string;
  createFinanceEntryInput: CreateFinanceEntryInput;
};
export type GetFinanceEntryApiResponse = /** status 200 OK */ FinanceEntryDetail;
export type GetFinanceEntryApiArg = {
  id: string;
};
export type VoidFinanceEntryApiResponse = /** status 200 OK */ FinanceEntryDetail;
export type VoidFinanceEntryApiArg = {
  id: string;
  voidFinanceEntryInput: VoidFinanceEntryInput;
};
export type GetFinanceInsightsApiResponse = /** status 200 OK */ FinanceInsights;
export type GetFinanceInsightsApiArg = void;
export type ListFormTemplatesApiResponse = /** status 200 OK */ FormTemplatePage;
export type ListFormTemplatesApiArg = {
  limit?: number;
  cursor?: string;
  search?: string;
};
export type CreateFormTemplateApiResponse =
  | /** status 200 Replay of an applied request */ FormTemplate
  | /** status 201 Created */ FormTemplate;
export type CreateFormTemplateApiArg = {
  createFormTemplateInput: CreateFormTemplateInput;
};
export type GetFormTemplateApiResponse = /** status 200 OK */ FormTemplate;
export type GetFormTemplateApiArg = {
  id: string;
};
export type UpdateFormTemplateApiResponse = /** status 200 OK */ FormTemplate;
export type UpdateFormTemplateApiArg = {
  id: string;
  updateFormTemplateInput: UpdateFormTemplateInput;
};
export type PublishFormTemplateApiResponse = /** status 200 OK */ FormTemplate;
export type PublishFormTemplateApiArg = {
  id: string;
};
export type RetireFormTemplateApiResponse = /** status 200 OK */ FormTemplate;
export type RetireFormTemplateApiArg = {
  id: string;
};
export type DiscardFormTemplateDraftApiResponse = unknown;
export type DiscardFormTemplateDraftApiArg = {
  id: string;
};
export type ListFormSubmissionsApiResponse = /** status 200 OK */ FormSubmissionPage;
export type ListFormSubmissionsApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type CreateFormSubmissionApiResponse =
  | /** status 200 Replay of an applied request */ FormSubmissionDetail
  | /** status 201 Created */ FormSubmissionDetail;
export type CreateFormSubmissionApiArg = {
  id: string;
  createFormSubmissionInput: CreateFormSubmissionInput;
};
export type GetFormSubmissionApiResponse = /** status 200 OK */ FormSubmissionDetail;
export type GetFormSubmissionApiArg = {
  id: string;
};
export type GetHealthApiResponse = /** status 200 OK */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetHomeSummaryApiResponse = /** status 200 OK */ HomeSummary;
export type GetHomeSummaryApiArg = void;
export type ImportStockItemsApiResponse = /** status 200 OK */ StockImportReport;
export type ImportStockItemsApiArg = {
  /** Returns the report and stores nothing. */
  dryRun?: boolean;
  /** Overrides matched columns. `sku:0,unit:` reads SKUs from the first column and no units. */
  columns?: string;
  /** Decides numbers such as 1.234. */
  decimalMark?: DecimalMark;
  /** The encoding of a CSV file that is not UTF-8. */
  encoding?: ImportEncoding & unknown;
  sheetIndex?: number | null;
  /** Adjusts existing items to the file's quantities. */
  isStockCount?: boolean;
  body: {
    file: Blob;
  };
};
export type DownloadStockImportTemplateApiResponse = /** status 200 The file */ Blob;
export type DownloadStockImportTemplateApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
};
export type ImportAccountsApiResponse = /** status 200 OK */ AccountImportReport;
export type ImportAccountsApiArg = {
  /** Returns the report and stores nothing. */
  dryRun?: boolean;
  /** Overrides matched columns. `sku:0,unit:` reads SKUs from the first column and no units. */
  columns?: string;
  /** Decides numbers such as 1.234. */
  decimalMark?: DecimalMark;
  /** The encoding of a CSV file that is not UTF-8. */
  encoding?: ImportEncoding & unknown;
  sheetIndex?: number | null;
  body: {
    file: Blob;
  };
};
export type DownloadAccountImportTemplateApiResponse = /** status 200 The file */ Blob;
export type DownloadAccountImportTemplateApiArg = {
  /** Sets the form of numbers and dates, the CSV delimiter and the paper size. */
  locale?: string;
  format?: 'xlsx' | 'csv';
};
export type ListInvitesApiResponse = /** status 200 OK */ InvitePage;
export type ListInvitesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateInviteApiResponse =
  /** status 200 Replay of an applied request */ Invite | /** status 201 Created */ Invite;
export type CreateInviteApiArg = {
  createInviteInput: CreateInviteInput;
};
export type AcceptInviteApiResponse = /** status 200 OK */ AcceptedInvite;
export type AcceptInviteApiArg = {
  acceptInviteInput: AcceptInviteInput;
};
export type ResendInviteApiResponse = /** status 200 OK */ Invite;
export type ResendInviteApiArg = {
  id: string;
};
export type CreateInviteCodeApiResponse = /** status 200 OK */ SharedInviteCode;
export type CreateInviteCodeApiArg = {
  id: string;
};
export type RevokeInviteApiResponse = /** status 200 OK */ Invite;
export type RevokeInviteApiArg = {
  id: string;
};
export type GetLeaveBalanceApiResponse = /** status 200 OK */ LeaveBalance;
export type GetLeaveBalanceApiArg = {
  /** Defaults to the current leave year. */
  year?: number;
  /** Defaults to the caller. Only an admin may name another. */
  userId?: string;
};
export type ListLeaveBalancesApiResponse = /** status 200 OK */ LeaveBalancePage;
export type ListLeaveBalancesApiArg = {
  limit?: number;
  cursor?: string;
  /** Defaults to the current leave year. */
  year?: number;
};
export type SetLeaveEntitlementApiResponse = /** status 200 OK */ LeaveBalance;
export type SetLeaveEntitlementApiArg = {
  userId: string;
  year: number;
  setLeaveEntitlementInput: SetLeaveEntitlementInput;
};
export type ListLeaveRequestsApiResponse = /** status 200 OK */ LeaveRequestPage;
export type ListLeaveRequestsApiArg = {
  limit?: number;
  cursor?: string;
  status?: LeaveStatus;
  /** Without it, an admin gets every member's requests. */
  userId?: string;
};
export type CreateLeaveRequestApiResponse =
  | /** status 200 Replay of an applied request */ LeaveRequest
  | /** status 201 Created */ LeaveRequest;
export type CreateLeaveRequestApiArg = {
  createLeaveRequestInput: CreateLeaveRequestInput;
};
export type ListLeaveApprovalsApiResponse = /** status 200 OK */ LeaveApprovalPage;
export type ListLeaveApprovalsApiArg = {
  limit?: number;
  cursor?: string;
};
export type PreviewLeaveRequestApiResponse = /** status 200 OK */ LeavePreview;
export type PreviewLeaveRequestApiArg = {
  type: LeaveType;
  start: string;
  end: string;
  startsAtMidday?: boolean;
  endsAtMidday?: boolean;
  /** Defaults to the caller. Only an admin may name another. */
  userId?: string;
};
export type RecordLeaveApiResponse =
  | /** status 200 Replay of an applied request */ LeaveRequest
  | /** status 201 Created */ LeaveRequest;
export type RecordLeaveApiArg = {
  userId: string;
  createLeaveRequestInput: CreateLeaveRequestInput;
};
export type GetLeaveRequestApiResponse = /** status 200 OK */ LeaveRequestDetail;
export type GetLeaveRequestApiArg = {
  id: string;
};
export type ApproveLeaveRequestApiResponse = /** status 200 OK */ LeaveRequest;
export type ApproveLeaveRequestApiArg = {
  id: string;
};
export type RejectLeaveRequestApiResponse = /** status 200 OK */ LeaveRequest;
export type RejectLeaveRequestApiArg = {
  id: string;
  rejectLeaveRequestInput: RejectLeaveRequestInput;
};
export type CancelLeaveRequestApiResponse = /** status 200 OK */ LeaveRequest;
export type CancelLeaveRequestApiArg = {
  id: string;
};
export type GetLeaveMonthApiResponse = /** status 200 OK */ LeaveMonth;
export type GetLeaveMonthApiArg = {
  month: string;
};
export type GetWorkingCalendarApiResponse = /** status 200 OK */ WorkingCalendar;
export type GetWorkingCalendarApiArg = {
  /** The calendar year whose holidays are returned. */
  year: number;
};
export type SetWorkingWeekApiResponse = unknown;
export type SetWorkingWeekApiArg = {
  setWorkingWeekInput: SetWorkingWeekInput;
};
export type SetHolidayApiResponse = unknown;
export type SetHolidayApiArg = {
  date: string;
  setHolidayInput: SetHolidayInput;
};
export type RemoveHolidayApiResponse = unknown;
export type RemoveHolidayApiArg = {
  date: string;
};
export type ListMembersApiResponse = /** status 200 OK */ MemberPage;
export type ListMembersApiArg = {
  limit?: number;
  cursor?: string;
};
export type UpdateMemberApiResponse = /** status 200 OK */ Member;
export type UpdateMemberApiArg = {
  userId: string;
  updateMemberInput: UpdateMemberInput;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  userId: string;
  /** The member who takes over the open tasks. */
  reassignTasksTo?: string;
};
export type TransferAdminApiResponse = /** status 200 OK */ Member;
export type TransferAdminApiArg = {
  userId: string;
};
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetUnreadCountApiResponse = /** status 200 OK */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markNotificationsReadInput: MarkNotificationsReadInput;
};
export type GetAppleAssociationApiResponse = /** status 200 Apple's associated domains file */ {};
export type GetAppleAssociationApiArg = void;
export type GetAssetLinksApiResponse = /** status 200 Digital Asset Links statements */ {}[];
export type GetAssetLinksApiArg = void;
export type CreateReauthenticationOptionsApiResponse = /** status 200 OK */ PasskeyOptions;
export type CreateReauthenticationOptionsApiArg = void;
export type ListPasskeysApiResponse = /** status 200 OK */ PasskeyList;
export type ListPasskeysApiArg = void;
export type AddPasskeyApiResponse = /** status 201 Created */ Passkey;
export type AddPasskeyApiArg = {
  addPasskeyInput: AddPasskeyInput;
};
export type CreateAddPasskeyOptionsApiResponse = /** status 200 OK */ PasskeyOptions;
export type CreateAddPasskeyOptionsApiArg = {
  reauthentication: Reauthentication;
};
export type RemovePasskeyApiResponse = unknown;
export type RemovePasskeyApiArg = {
  id: string;
  reauthentication: Reauthentication;
};
export type SearchCompanyApiResponse = /** status 200 OK */ SearchResults;
export type SearchCompanyApiArg = {
  query: string;
};
export type ListStockItemsApiResponse = /** status 200 OK */ StockItemPage;
export type ListStockItemsApiArg = {
  limit?: number;
  cursor?: string;
  search?: string;
  includeArchived?: boolean;
};
export type CreateStockItemApiResponse =
  /** status 200 Replay of an applied request */ StockItem | /** status 201 Created */ StockItem;
export type CreateStockItemApiArg = {
  createStockItemInput: CreateStockItemInput;
};
export type GetStockItemApiResponse = /** status 200 OK */ StockItem;
export type GetStockItemApiArg = {
  id: string;
};
export type UpdateStockItemApiResponse = /** status 200 OK */ StockItem;
export type UpdateStockItemApiArg = {
  id: string;
  updateStockItemInput: UpdateStockItemInput;
};
export type ListStockMovementsApiResponse = /** status 200 OK */ StockMovementPage;
export type ListStockMovementsApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type CreateStockMovementApiResponse =
  | /** status 200 Replay of an applied request */ StockMovementResult
  | /** status 201 Created */ StockMovementResult;
export type CreateStockMovementApiArg = {
  id: string;
  createStockMovementInput: CreateStockMovementInput;
};
export type ListTasksApiResponse = /** status 200 OK */ TaskPage;
export type ListTasksApiArg = {
  limit?: number;
  cursor?: string;
  search?: string;
  status?: 'todo' | 'in_progress' | 'done' | 'cancelled' | 'open';
  assigneeId?: string;
};
export type CreateTaskApiResponse =
  /** status 200 Replay of an applied request */ Task | /** status 201 Created */ Task;
export type CreateTaskApiArg = {
  createTaskInput: CreateTaskInput;
};
export type GetTaskApiResponse = /** status 200 OK */ Task;
export type GetTaskApiArg = {
  id: string;
};
export type UpdateTaskApiResponse = /** status 200 OK */ Task;
export type UpdateTaskApiArg = {
  id: string;
  updateTaskInput: UpdateTaskInput;
};
export type ListTaskCommentsApiResponse = /** status 200 OK */ TaskCommentPage;
export type ListTaskCommentsApiArg = {
  id: string;
  limit?: number;
  cursor?: string;
};
export type CreateTaskCommentApiResponse =
  | /** status 200 Replay of an applied request */ TaskCommentResult
  | /** status 201 Created */ TaskCommentResult;
export type CreateTaskCommentApiArg = {
  id: string;
  createTaskCommentInput: CreateTaskCommentInput;
};
export type GetCurrentUserApiResponse = /** status 200 OK */ User;
export type GetCurrentUserApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = {
  updateProfileInput: UpdateProfileInput;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  reauthentication: Reauthentication;
};
export type ArchiveDocument = {
  id: string;
  companyId: string;
  title: string;
  folder: string;
  tags: string[];
  /** Visible to the admin and finance roles only. */
  restricted: boolean;
  expiryDate: string | null;
  fileRef: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  uploadedBy: string;
  /** The earlier statuses exist only on the phone. */
  uploadStatus: 'done';
  at: string;
};
export type ArchiveDocumentPage = {
  items: ArchiveDocument[];
  nextCursor: string | null;
};
export type ErrorCode =
  | 'malformed_request'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_a_member'
  | 'not_found'
  | 'id_conflict'
  | 'payload_too_large'
  | 'invalid_value'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
  | 'invalid_credentials'
  | 'reauthentication_failed'
  | 'email_taken'
  | 'last_credential'
  | 'invalid_code'
  | 'invalid_passkey'
  | 'already_member'
  | 'currency_locked'
  | 'invite_already_pending'
  | 'invite_not_pending'
  | 'last_admin'
  | 'invite_email_mismatch'
  | 'invite_expired'
  | 'member_not_active'
  | 'barcode_taken'
  | 'item_archived'
  | 'not_enough_stock'
  | 'sku_taken'
  | 'stock_count_conflict'
  | 'quantity_limit_exceeded'
  | 'invalid_status_transition'
  | 'account_archived'
  | 'account_has_entries'
  | 'currency_changed'
  | 'opening_balance_exists'
  | 'balance_limit_exceeded'
  | 'template_has_no_draft'
  | 'template_not_published'
  | 'template_version_conflict'
  | 'template_has_no_fields'
  | 'leave_already_decided'
  | 'leave_not_cancellable'
  | 'leave_overlap'
  | 'no_working_days'
  | 'not_enough_leave'
  | 'file_not_found'
  | 'file_too_large'
  | 'unsupported_file_type'
  | 'export_too_large'
  | 'import_too_large'
  | 'import_has_errors'
  | 'import_unreadable';
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  requestId: string;
  fieldErrors?: {
    [key: string]: string;
  };
  currentQuantity?: string;
  remainingDays?: number;
  leaveYear?: number;
  companyIds?: string[];
  retryAfterSeconds?: number;
};
export type AttachmentRecordType = 'task' | 'entry' | 'item';
export type DocumentUsage = {
  recordType: AttachmentRecordType;
  recordId: string;
  /** Increases with each attachment. */
  sequence: number;
  /** The task's title, the item's name or the entry's account. */
  title: string;
  /** The date of an entry. */
  date: string | null;
};
export type DocumentUsagePage = {
  items: DocumentUsage[];
  nextCursor: string | null;
};
export type AttachmentTarget = {
  recordType: AttachmentRecordType;
  recordId: string;
};
export type CreateDocumentInput = {
  id: string;
  fileRef: string;
  fileName: string;
  title: string;
  folder: string;
  tags?: string[];
  restricted?: boolean;
  expiryDate?: string | null;
  attachTo?: AttachmentTarget;
  at?: string;
};
export type ArchiveDocumentDetail = {
  id: string;
  companyId: string;
  title: string;
  folder: string;
  tags: string[];
  /** Visible to the admin and finance roles only. */
  restricted: boolean;
  expiryDate: string | null;
  fileRef: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  uploadedBy: string;
  /** The earlier statuses exist only on the phone. */
  uploadStatus: 'done';
  at: string;
  /** Opens the document in the app, for members only. */
  shareUrl: string;
};
export type UpdateDocumentInput = {
  title?: string;
  folder?: string;
  tags?: string[];
  restricted?: boolean;
  expiryDate?: string | null;
};
export type DocumentGroup = {
  name: string;
  documentCount: number;
};
export type FolderPage = {
  items: DocumentGroup[];
  nextCursor: string | null;
};
export type TagList = {
  items: DocumentGroup[];
};
export type RequestPasswordResetInput = {
  email: string;
};
export type Role = 'admin' | 'finance' | 'staff';
export type Company = {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  leaveYearStartMonth: number;
  defaultLeaveDays: number;
  /** The number of decimals of the currency. */
  currencyExponent: number;
  createdAt: string;
};
export type Membership = {
  companyId: string;
  role: Role;
  company: Company;
};
export type User = {
  id: string;
  email: string;
  displayName: string;
  phone: string | null;
  createdAt: string;
  hasPassword: boolean;
  hasPasskey: boolean;
  /** Whether an invitation to the user's address is open. */
  hasPendingInvite: boolean;
  memberships: Membership[];
};
export type AuthResult = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type ConfirmPasswordResetInput = {
  email: string;
  code: string;
  password: string;
};
export type PasskeyAssertion = {
  id: string;
  rawId: string;
  type: 'public-key';
  response: {
    clientDataJSON: string;
    authenticatorData: string;
    signature: string;
  };
};
export type Reauthentication = {
  password?: string;
  passkey?: PasskeyAssertion;
};
export type ChangePasswordInput = {
  newPassword: string;
  reauthentication: Reauthentication;
};
export type RequestEmailChangeInput = {
  email: string;
  reauthentication: Reauthentication;
};
export type ConfirmEmailChangeInput = {
  code: string;
};
export type PasskeyOptions = {
  challenge: string;
  [key: string]: unknown;
};
export type SignUpProfile = {
  email: string;
  displayName: string;
  inviteCode?: string;
};
export type PasskeyRegistration = {
  id: string;
  rawId: string;
  type: 'public-key';
  response: {
    clientDataJSON: string;
    attestationObject: string;
  };
};
export type PasskeySignUpInput = {
  email: string;
  displayName: string;
  inviteCode?: string;
  credential: PasskeyRegistration;
};
export type PasskeySignInInput = {
  credential: PasskeyAssertion;
};
export type SignUpInput = {
  email: string;
  displayName: string;
  inviteCode?: string;
  password: string;
};
export type SignInInput = {
  email: string;
  password: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshInput = {
  refreshToken: string;
};
export type CreateCompanyInput = {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  leaveYearStartMonth: number;
  defaultLeaveDays?: number;
};
export type UpdateCompanyInput = {
  name?: string;
  currency?: string;
  timeZone?: string;
  leaveYearStartMonth?: number;
  defaultLeaveDays?: number;
};
export type CompanyOptions = {
  currencies: {
    code: string;
    name: string;
    exponent: number;
  }[];
  timeZones: {
    id: string;
    city: string;
    name: string;
  }[];
};
export type CrashReport = {
  kind: 'render' | 'fatal' | 'uncaught';
  errorName: string;
  platform: string;
  osVersion: string;
  appVersion: string;
  /** Stack frames as functionName@line:column. */
  frames: string[];
};
export type UploadedFile = {
  fileRef: string;
  mimeType: string;
  sizeBytes: number;
};
export type CombinePagesInput = {
  fileRefs: string[];
};
export type CurrentAccountKind = 'customer' | 'supplier' | 'both';
export type CurrentAccount = {
  id: string;
  companyId: string;
  name: string;
  kind: CurrentAccountKind;
  taxId: string | null;
  phone: string | null;
  /** Positive if the account owes the company. */
  balanceMinor: number;
  archived: boolean;
};
export type CurrentAccountPage = {
  items: CurrentAccount[];
  nextCursor: string | null;
};
export type CreateCurrentAccountInput = {
  id: string;
  name: string;
  kind: CurrentAccountKind;
  taxId?: string | null;
  phone?: string | null;
  /** Stored as an opening entry unless it is 0. */
  openingBalanceMinor?: number;
  /** Defaults to today. */
  openingDate?: string;
  /** The currency that the user saw. If the company has another, the write is rejected. */
  currency?: string;
};
export type CurrentAccountDetail = {
  id: string;
  companyId: string;
  name: string;
  kind: CurrentAccountKind;
  taxId: string | null;
  phone: string | null;
  /** Positive if the account owes the company. */
  balanceMinor: number;
  archived: boolean;
  /** The part of a positive balance that was due before today. */
  overdueMinor: number;
  hasEntries: boolean;
  hasOpeningBalance: boolean;
};
export type UpdateCurrentAccountInput = {
  name?: string;
  kind?: CurrentAccountKind;
  taxId?: string | null;
  phone?: string | null;
  archived?: boolean;
};
export type FinanceEntryType = 'opening' | 'payment' | 'collection' | 'sale' | 'purchase';
export type FinanceMethod = 'cash' | 'bank' | 'card' | 'other';
export type StatementEntry = {
  id: string;
  accountId: string;
  type: FinanceEntryType;
  /** Negative only for an opening balance that the company owes. */
  amountMinor: number;
  date: string;
  dueDate: string | null;
  method: FinanceMethod | null;
  description: string | null;
  userId: string;
  createdAt: string;
  voided: boolean;
  voidedBy: string | null;
  voidedAt: string | null;
  voidReason: string | null;
  runningBalanceMinor: number;
};
export type StatementPage = {
  items: StatementEntry[];
  nextCursor: string | null;
};
export type FinanceEntryDetail = {
  id: string;
  accountId: string;
  type: FinanceEntryType;
  /** Negative only for an opening balance that the company owes. */
  amountMinor: number;
  date: string;
  dueDate: string | null;
  method: FinanceMethod | null;
  description: string | null;
  userId: string;
  createdAt: string;
  voided: boolean;
  voidedBy: string | null;
  voidedAt: string | null;
  voidReason: string | null;
  account: CurrentAccount;
};
export type CreateFinanceEntryInput = {
  id: string;
  type: FinanceEntryType;
  amountMinor: number;
  date: string;
  /** For a sale or purchase. */
  dueDate?: string | null;
  /** Required for a payment or collection, and ignored for other types. */
  method?: FinanceMethod | null;
  description?: string | null;
  /** The currency that the user saw. If the company has another, the write is rejected. */
  currency?: string;
};
export type VoidFinanceEntryInput = {
  reason?: string | null;
};
export type FinanceMonth = {
  /** `YYYY-MM` */
  month: string;
  collectionsMinor: number;
  paymentsMinor: number;
};
export type AgeBucket = 'not_due' | 'days_1_30' | 'days_31_60' | 'days_61_90' | 'over_90';
export type FinanceInsights = {
  hasEntries: boolean;
  /** Twelve months, ending with the current one. */
  months: FinanceMonth[];
  receivableMinor: number;
  payableMinor: number;
  debtorCount: number;
  creditorCount: number;
  topDebtors: CurrentAccount[];
  /** `receivableMinor` by days overdue. */
  ageing: {
    bucket: AgeBucket;
    amountMinor: number;
  }[];
};
export type FormFieldType = 'text' | 'number' | 'date' | 'choice' | 'checkbox' | 'photo';
export type FormField = {
  key: string;
  label: string;
  type: FormFieldType;
  required?: boolean;
  options?: string[];
};
export type FormVersion = {
  version: number;
  name: string;
  fields: FormField[];
};
export type FormTemplate = {
  id: string;
  companyId: string;
  version: number;
  name: string;
  fields: FormField[];
  status: 'draft' | 'published' | 'retired';
  /** The version that members fill in. */
  published: FormVersion | null;
  everyoneSeesSubmissions: boolean;
  revision: number;
};
export type FormTemplatePage = {
  items: FormTemplate[];
  nextCursor: string | null;
};
export type CreateFormTemplateInput = {
  id: string;
  name: string;
  fields: FormField[];
  everyoneSeesSubmissions?: boolean;
};
export type UpdateFormTemplateInput = {
  name?: string;
  fields?: FormField[];
  everyoneSeesSubmissions?: boolean;
  /** The revision that the admin started editing from. */
  expectedRevision?: number;
};
export type FormTextAnswer = string;
export type FormNumberAnswer = number;
export type FormValues = {
  [key: string]: FormTextAnswer | FormNumberAnswer | boolean | null;
};
export type FormSubmission = {
  id: string;
  templateId: string;
  templateVersion: number;
  values: FormValues;
  submittedBy: string;
  at: string;
};
export type FormSubmissionPage = {
  items: FormSubmission[];
  nextCursor: string | null;
};
export type FormSubmissionDetail = {
  id: string;
  templateId: string;
  templateVersion: number;
  values: FormValues;
  submittedBy: string;
  at: string;
  templateName: string;
  fields: FormField[];
};
export type CreateFormSubmissionInput = {
  id: string;
  templateVersion: number;
  values: FormValues;
  at?: string;
};
export type HomeSummary = {
  /** The open tasks that are assigned to the caller. */
  openTaskCount: number;
  lowStockCount: number;
  /** Null unless the caller is an admin. */
  pendingLeaveCount: number | null;
  /** The earliest start among the requests of pendingLeaveCount. */
  nextPendingLeaveStart: string | null;
  /** Positive when the company is owed money. Null for staff. */
  netBalanceMinor: number | null;
};
export type ImportEncoding =
  | 'windows-1252'
  | 'windows-1250'
  | 'windows-1251'
  | 'windows-1253'
  | 'windows-1254'
  | 'windows-1257'
  | 'windows-1255'
  | 'windows-1256'
  | 'utf-8';
export type ImportField =
  | 'name'
  | 'sku'
  | 'barcode'
  | 'unit'
  | 'minQuantity'
  | 'quantity'
  | 'kind'
  | 'taxId'
  | 'phone'
  | 'openingBalance';
export type ImportColumn = {
  field: ImportField;
  index: number | null;
  /** A required column is missing, or several have its header. */
  isUnresolved: boolean;
};
export type ImportFaultCause =
  | 'missing'
  | 'too_long'
  | 'invalid_characters'
  | 'formula_error'
  | 'date_cell'
  | 'digits_lost'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'too_many_decimals'
  | 'negative'
  | 'too_large'
  | 'unknown_kind'
  | 'duplicate'
  | 'ambiguous_match'
  | 'barcode_taken'
  | 'item_archived'
  | 'extra_cells'
  | 'invalid_quotes';
export type ImportFault = {
  rowNumber: number;
  field?: ImportField;
  value: string;
  cause: ImportFaultCause;
  /** For too_long, too_many_decimals and too_large. */
  limit?: number;
  /** For duplicate. */
  otherRowNumber?: number;
  /** For barcode_taken. */
  otherName?: string;
};
export type ImportRowStatus = 'new' | 'changed' | 'unchanged';
export type ImportedStockItem = {
  name: string;
  sku: string;
  barcode: string | null;
  unit: string;
  quantity: string;
  minQuantity: string;
  archived: boolean;
};
export type StockImportReport = {
  sizeBytes: number;
  sheetNames: string[];
  sheetIndex: number;
  encoding: string | null;
  /** Empty unless a CSV file is not UTF-8 or its encoding was chosen. */
  encodingSamples: {
    encoding: ImportEncoding;
    text: string;
  }[];
  headerRowNumber: number;
  headers: {
    title: string;
    sample: string;
  }[];
  /** No row is read while a column is unresolved. */
  columns: ImportColumn[];
  newCount: number;
  changedCount: number;
  unchangedCount: number;
  faultyCount: number;
  /** The first 1,000. */
  faults: ImportFault[];
  /** Totals, lines of dashes and repeated headers. */
  skippedRowNumbers: number[];
  /** The first rows, as they are stored. */
  rows: {
    rowNumber: number;
    status: ImportRowStatus;
    values: ImportedStockItem;
  }[];
};
export type DecimalMark = 'point' | 'comma';
export type ImportedAccount = {
  name: string;
  kind: CurrentAccountKind;
  taxId: string | null;
  phone: string | null;
  /** Positive if the account owes the company. */
  balanceMinor: number;
  archived: boolean;
};
export type AccountImportReport = {
  sizeBytes: number;
  sheetNames: string[];
  sheetIndex: number;
  encoding: string | null;
  /** Empty unless a CSV file is not UTF-8 or its encoding was chosen. */
  encodingSamples: {
    encoding: ImportEncoding;
    text: string;
  }[];
  headerRowNumber: number;
  headers: {
    title: string;
    sample: string;
  }[];
  /** No row is read while a column is unresolved. */
  columns: ImportColumn[];
  newCount: number;
  changedCount: number;
  unchangedCount: number;
  faultyCount: number;
  /** The first 1,000. */
  faults: ImportFault[];
  /** Totals, lines of dashes and repeated headers. */
  skippedRowNumbers: number[];
  /** The first rows, as they are stored. */
  rows: {
    rowNumber: number;
    status: ImportRowStatus;
    values: ImportedAccount;
  }[];
};
export type Invite = {
  id: string;
  companyId: string;
  email: string;
  role: Role;
  status: 'pending' | 'accepted' | 'revoked' | 'expired';
  /** The admin who last sent or shared the invitation. */
  invitedBy: string;
  expiresAt: string;
};
export type InvitePage = {
  items: Invite[];
  nextCursor: string | null;
};
export type CreateInviteInput = {
  id: string;
  email: string;
  role: Role;
};
export type AcceptedInvite = {
  companyId: string;
  role: Role;
};
export type AcceptInviteInput = {
  code: string;
};
export type SharedInviteCode = {
  code: string;
  url: string;
};
export type LeaveBalance = {
  userId: string;
  /** The calendar year in which the leave year starts. */
  year: number;
  start: string;
  end: string;
  entitledDays: number;
  /** The company's default entitlement for this leave year. */
  defaultDays: number;
  hasOwnEntitlement: boolean;
  usedDays: number;
  pendingDays: number;
  /** Negative if the entitlement is below the booked days. */
  remainingDays: number;
};
export type LeaveBalancePage = {
  items: LeaveBalance[];
  nextCursor: string | null;
};
export type SetLeaveEntitlementInput = {
  /** Null restores the company's default. */
  entitledDays: number | null;
};
export type LeaveType = 'annual' | 'sick' | 'unpaid';
export type LeaveStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';
export type LeaveRequest = {
  id: string;
  companyId: string;
  userId: string;
  type: LeaveType;
  start: string;
  end: string;
  startsAtMidday: boolean;
  endsAtMidday: boolean;
  /** The working days, as counted when the request was made. */
  days: number;
  status: LeaveStatus;
  note: string | null;
  decisionReason: string | null;
  decidedBy: string | null;
  /** Null if the end of the membership cancelled it. */
  cancelledBy: string | null;
  createdAt: string;
};
export type LeaveRequestPage = {
  items: LeaveRequest[];
  nextCursor: string | null;
};
export type CreateLeaveRequestInput = {
  id: string;
  type: LeaveType;
  start: string;
  end: string;
  /** The first date counts as half a day. */
  startsAtMidday?: boolean;
  /** The last date counts as half a day. */
  endsAtMidday?: boolean;
  note?: string | null;
};
export type LeaveRequestDetail = {
  id: string;
  companyId: string;
  userId: string;
  type: LeaveType;
  start: string;
  end: string;
  startsAtMidday: boolean;
  endsAtMidday: boolean;
  /** The working days, as counted when the request was made. */
  days: number;
  status: LeaveStatus;
  note: string | null;
  decisionReason: string | null;
  decidedBy: string | null;
  /** Null if the end of the membership cancelled it. */
  cancelledBy: string | null;
  createdAt: string;
  isCancellable: boolean;
  /** For annual leave, one per leave year. */
  balances: LeaveBalance[];
  /** Other members' leave on the same dates. Empty unless the caller is an admin. */
  otherAbsences: {
    id: string;
    userId: string;
    start: string;
    end: string;
    status: LeaveStatus;
  }[];
};
export type LeaveApprovalPage = {
  items: LeaveRequestDetail[];
  nextCursor: string | null;
  totalCount: number;
};
export type Holiday = {
  date: string;
  name: string;
};
export type LeavePreview = {
  days: number;
  holidays: Holiday[];
  hasOverlap: boolean;
  /** The balances that the request draws on. remainingDays is before the request. */
  years: {
    year: number;
    days: number;
    remainingDays: number;
  }[];
};
export type RejectLeaveRequestInput = {
  decisionReason: string;
};
export type LeaveAbsence = {
  id: string;
  companyId: string;
  userId: string;
  type: LeaveType;
  start: string;
  end: string;
  startsAtMidday: boolean;
  endsAtMidday: boolean;
  /** The working days, as counted when the request was made. */
  days: number;
  status: LeaveStatus;
  note: string | null;
  decisionReason: string | null;
  decidedBy: string | null;
  /** Null if the end of the membership cancelled it. */
  cancelledBy: string | null;
  createdAt: string;
  /** The request's counted dates in the month. */
  dates: string[];
};
export type LeaveMonth = {
  /** ISO 8601 weekdays: 1 is Monday and 7 is Sunday. */
  workingWeekdays: number[];
  holidays: Holiday[];
  absences: LeaveAbsence[];
};
export type WorkingCalendar = {
  /** ISO 8601 weekdays: 1 is Monday and 7 is Sunday. */
  workingWeekdays: number[];
  holidays: Holiday[];
};
export type SetWorkingWeekInput = {
  /** ISO 8601 weekdays: 1 is Monday and 7 is Sunday. */
  workingWeekdays: number[];
};
export type SetHolidayInput = {
  name: string;
};
export type Member = {
  companyId: string;
  userId: string;
  displayName: string;
  /** Given only to admins, and only for active members. */
  email: string | null;
  role: Role;
  status: 'active' | 'removed';
};
export type MemberPage = {
  items: Member[];
  nextCursor: string | null;
};
export type UpdateMemberInput = {
  role: Role;
};
export type Notification = {
  id: string;
  /** Increases with each notification. */
  sequence: number;
  type:
    | 'task_assigned'
    | 'task_commented'
    | 'task_due'
    | 'leave_requested'
    | 'leave_approved'
    | 'leave_rejected'
    | 'leave_cancelled'
    | 'stock_low'
    | 'document_expiring';
  recordId: string;
  /** The record's name. For leave, its ISO 8601 date interval. */
  title: string;
  actorId: string | null;
  isRead: boolean;
  at: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type MarkNotificationsReadInput = {
  throughSequence: number;
};
export type Passkey = {
  id: string;
  /** The password manager that holds it, if known. */
  providerName: string | null;
  createdAt: string;
  lastUsedAt: string | null;
};
export type PasskeyList = {
  items: Passkey[];
};
export type AddPasskeyInput = {
  credential: PasskeyRegistration;
};
export type StockItem = {
  id: string;
  companyId: string;
  name: string;
  sku: string;
  barcode: string | null;
  unit: string;
  quantity: string;
  minQuantity: string;
  archived: boolean;
  revision: number;
  updatedAt: string;
};
export type TaskPriority = 'low' | 'normal' | 'high';
export type TaskStatus = 'todo' | 'in_progress' | 'done' | 'cancelled';
export type Task = {
  id: string;
  companyId: string;
  /** Increases with each created task. */
  sequence: number;
  title: string;
  description: string | null;
  assigneeId: string | null;
  dueDate: string | null;
  priority: TaskPriority;
  status: TaskStatus;
  commentCount: number;
  revision: number;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
};
export type SearchResults = {
  items: StockItem[];
  tasks: Task[];
  /** Empty for staff. */
  accounts: CurrentAccount[];
  templates: FormTemplate[];
  documents: ArchiveDocument[];
};
export type StockItemPage = {
  items: StockItem[];
  nextCursor: string | null;
};
export type CreateStockItemInput = {
  id: string;
  name: string;
  sku: string;
  barcode?: string | null;
  unit: string;
  minQuantity?: string;
  /** Stored as a receive movement. */
  quantity?: string;
};
export type UpdateStockItemInput = {
  name?: string;
  sku?: string;
  barcode?: string | null;
  unit?: string;
  minQuantity?: string;
  archived?: boolean;
  mutationId?: string;
};
export type StockMovementType = 'receive' | 'issue' | 'adjust';
export type StockMovement = {
  id: string;
  itemId: string;
  /** The item revision that this movement produced. */
  itemRevision: number;
  type: StockMovementType;
  /** For adjust, the signed difference. */
  quantity: string;
  resultingQuantity: string;
  note: string | null;
  userId: string;
  at: string;
};
export type StockMovementPage = {
  items: StockMovement[];
  nextCursor: string | null;
};
export type StockMovementResult = {
  id: string;
  itemId: string;
  /** The item revision that this movement produced. */
  itemRevision: number;
  type: StockMovementType;
  /** For adjust, the signed difference. */
  quantity: string;
  resultingQuantity: string;
  note: string | null;
  userId: string;
  at: string;
  item: StockItem;
};
export type CreateStockMovementInput = {
  id: string;
  type: StockMovementType;
  /** For adjust, the counted quantity. */
  quantity: string;
  /** For adjust, the quantity the user saw. */
  expectedQuantity?: string;
  note?: string | null;
  at?: string;
};
export type TaskPage = {
  items: Task[];
  nextCursor: string | null;
};
export type CreateTaskInput = {
  id: string;
  title: string;
  description?: string | null;
  assigneeId?: string | null;
  dueDate?: string | null;
  priority?: TaskPriority;
  at?: string;
};
export type UpdateTaskInput = {
  title?: string;
  description?: string | null;
  assigneeId?: string | null;
  dueDate?: string | null;
  priority?: TaskPriority;
  status?: TaskStatus;
  mutationId?: string;
};
export type TaskComment = {
  id: string;
  taskId: string;
  /** 1 for the task's first comment. */
  position: number;
  userId: string;
  text: string;
  at: string;
};
export type TaskCommentPage = {
  items: TaskComment[];
  nextCursor: string | null;
};
export type TaskCommentResult = {
  id: string;
  taskId: string;
  /** 1 for the task's first comment. */
  position: number;
  userId: string;
  text: string;
  at: string;
  task: Task;
};
export type CreateTaskCommentInput = {
  id: string;
  text: string;
  at?: string;
};
export type UpdateProfileInput = {
  displayName?: string;
  phone?: string | null;
};
export const {
  useListAttachmentsQuery,
  useAttachDocumentMutation,
  useDetachDocumentMutation,
  useListDocumentUsagesQuery,
  useListDocumentsQuery,
  useCreateDocumentMutation,
  useGetDocumentQuery,
  useUpdateDocumentMutation,
  useDeleteDocumentFileMutation,
  useDownloadFileQuery,
  useListFoldersQuery,
  useListTagsQuery,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useChangePasswordMutation,
  useRequestEmailChangeMutation,
  useConfirmEmailChangeMutation,
  useCreateSignUpOptionsMutation,
  useSignUpWithPasskeyMutation,
  useCreateSignInOptionsMutation,
  useSignInWithPasskeyMutation,
  useSignUpMutation,
  useSignInMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useCreateCompanyMutation,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
  useDeleteCompanyMutation,
  useGetCompanyOptionsQuery,
  useCreateCrashReportMutation,
  useExportStockItemsQuery,
  useExportStockMovementsQuery,
  useExportStockLabelsQuery,
  useExportBalancesQuery,
  useExportStatementQuery,
  useExportReceiptQuery,
  useExportFormSubmissionsQuery,
  useExportFormSubmissionQuery,
  useExportLeaveQuery,
  useExportCompanyQuery,
  useUploadFileMutation,
  useCombinePagesMutation,
  useDownloadThumbnailQuery,
  useListCurrentAccountsQuery,
  useCreateCurrentAccountMutation,
  useGetCurrentAccountQuery,
  useUpdateCurrentAccountMutation,
  useDeleteCurrentAccountMutation,
  useListStatementEntriesQuery,
  useCreateFinanceEntryMutation,
  useGetFinanceEntryQuery,
  useVoidFinanceEntryMutation,
  useGetFinanceInsightsQuery,
  useListFormTemplatesQuery,
  useCreateFormTemplateMutation,
  useGetFormTemplateQuery,
  useUpdateFormTemplateMutation,
  usePublishFormTemplateMutation,
  useRetireFormTemplateMutation,
  useDiscardFormTemplateDraftMutation,
  useListFormSubmissionsQuery,
  useCreateFormSubmissionMutation,
  useGetFormSubmissionQuery,
  useGetHealthQuery,
  useGetHomeSummaryQuery,
  useImportStockItemsMutation,
  useDownloadStockImportTemplateQuery,
  useImportAccountsMutation,
  useDownloadAccountImportTemplateQuery,
  useListInvitesQuery,
  useCreateInviteMutation,
  useAcceptInviteMutation,
  useResendInviteMutation,
  useCreateInviteCodeMutation,
  useRevokeInviteMutation,
  useGetLeaveBalanceQuery,
  useListLeaveBalancesQuery,
  useSetLeaveEntitlementMutation,
  useListLeaveRequestsQuery,
  useCreateLeaveRequestMutation,
  useListLeaveApprovalsQuery,
  usePreviewLeaveRequestQuery,
  useRecordLeaveMutation,
  useGetLeaveRequestQuery,
  useApproveLeaveRequestMutation,
  useRejectLeaveRequestMutation,
  useCancelLeaveRequestMutation,
  useGetLeaveMonthQuery,
  useGetWorkingCalendarQuery,
  useSetWorkingWeekMutation,
  useSetHolidayMutation,
  useRemoveHolidayMutation,
  useListMembersQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useTransferAdminMutation,
  useListNotificationsQuery,
  useGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
  useGetAppleAssociationQuery,
  useGetAssetLinksQuery,
  useCreateReauthenticationOptionsMutation,
  useListPasskeysQuery,
  useAddPasskeyMutation,
  useCreateAddPasskeyOptionsMutation,
  useRemovePasskeyMutation,
  useSearchCompanyQuery,
  useListStockItemsQuery,
  useCreateStockItemMutation,
  useGetStockItemQuery,
  useUpdateStockItemMutation,
  useListStockMovementsQuery,
  useCreateStockMovementMutation,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
  useListTaskCommentsQuery,
  useCreateTaskCommentMutation,
  useGetCurrentUserQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
} = injectedRtkApi;
