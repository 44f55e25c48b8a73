import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/v1/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/v1/me`, method: 'DELETE' }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: (queryArg) => ({ url: `/v1/me`, method: 'PATCH', body: queryArg.accountUpdate }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/v1/me/export` }),
    }),
    createBlock: build.mutation<CreateBlockApiResponse, CreateBlockApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/blocks`,
        method: 'POST',
        body: queryArg.blockInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    deleteBlock: build.mutation<DeleteBlockApiResponse, DeleteBlockApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
        method: 'DELETE',
      }),
    }),
    getAppSupport: build.query<GetAppSupportApiResponse, GetAppSupportApiArg>({
      query: () => ({ url: `/v1/app/support` }),
    }),
    reportAppError: build.mutation<ReportAppErrorApiResponse, ReportAppErrorApiArg>({
      query: (queryArg) => ({
        url: `/v1/app/errors`,
        method: 'POST',
        body: queryArg.appErrorInput,
      }),
    }),
    listAppointments: build.query<ListAppointmentsApiResponse, ListAppointmentsApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments`,
        params: {
          period: queryArg.period,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getAppointment: build.query<GetAppointmentApiResponse, GetAppointmentApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
      }),
    }),
    cancelAppointment: build.mutation<CancelAppointmentApiResponse, CancelAppointmentApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/cancel`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    completeAppointment: build.mutation<CompleteAppointmentApiResponse, CompleteAppointmentApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/complete`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    sendCode: build.mutation<SendCodeApiResponse, SendCodeApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/codes`,
        method: 'POST',
        body: queryArg.codeInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/v1/auth/sessions`,
        method: 'POST',
        body: queryArg.signInInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/v1/users`,
        method: 'POST',
        body: queryArg.signUpInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/v1/auth/sessions/current`, method: 'DELETE' }),
    }),
    sendEmailChangeCodes: build.mutation<
      SendEmailChangeCodesApiResponse,
      SendEmailChangeCodesApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/me/email/codes`,
        method: 'POST',
        body: queryArg.emailChangeCodesInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/email`,
        method: 'PUT',
        body: queryArg.emailChangeInput,
      }),
    }),
    acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
      query: (queryArg) => ({
        url: `/v1/offers/${encodeURIComponent(String(queryArg.offerId))}/accept`,
        method: 'POST',
        body: queryArg.acceptanceInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    cancelRequest: build.mutation<CancelRequestApiResponse, CancelRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getCalendarFeed: build.query<GetCalendarFeedApiResponse, GetCalendarFeedApiArg>({
      query: () => ({ url: `/v1/me/calendar-feed` }),
    }),
    createCalendarFeed: build.mutation<CreateCalendarFeedApiResponse, CreateCalendarFeedApiArg>({
      query: () => ({ url: `/v1/me/calendar-feed`, method: 'PUT' }),
    }),
    deleteCalendarFeed: build.mutation<DeleteCalendarFeedApiResponse, DeleteCalendarFeedApiArg>({
      query: () => ({ url: `/v1/me/calendar-feed`, method: 'DELETE' }),
    }),
    downloadCalendarFeed: build.query<DownloadCalendarFeedApiResponse, DownloadCalendarFeedApiArg>({
      query: (queryArg) => ({
        url: `/v1/calendar-feeds/${encodeURIComponent(String(queryArg.token))}.ics`,
      }),
    }),
    openConversation: build.mutation<OpenConversationApiResponse, OpenConversationApiArg>({
      query: (queryArg) => ({
        url: `/v1/conversations`,
        method: 'POST',
        body: queryArg.conversationInput,
      }),
    }),
    listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
      query: (queryArg) => ({
        url: `/v1/conversations`,
        params: {
          requestId: queryArg.requestId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        params: {
          after: queryArg.after,
          before: queryArg.before,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        method: 'POST',
        body: queryArg.messageInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    markConversationRead: build.mutation<
      MarkConversationReadApiResponse,
      MarkConversationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    lookUpAccounts: build.mutation<LookUpAccountsApiResponse, LookUpAccountsApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/lookups`,
        method: 'POST',
        body: queryArg.lookupInput,
      }),
    }),
    viewAccount: build.query<ViewAccountApiResponse, ViewAccountApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/accounts/${encodeURIComponent(String(queryArg.userId))}/views`,
        method: 'POST',
      }),
    }),
    listAccountHistory: build.query<ListAccountHistoryApiResponse, ListAccountHistoryApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/accounts/${encodeURIComponent(String(queryArg.userId))}/history`,
        params: {
          kind: queryArg.kind,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getOverview: build.query<GetOverviewApiResponse, GetOverviewApiArg>({
      query: () => ({ url: `/v1/moderation/overview` }),
    }),
    createDispute: build.mutation<CreateDisputeApiResponse, CreateDisputeApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/dispute`,
        method: 'POST',
        body: queryArg.disputeInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listOpenDisputes: build.query<ListOpenDisputesApiResponse, ListOpenDisputesApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/disputes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listDisputeMessages: build.query<ListDisputeMessagesApiResponse, ListDisputeMessagesApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/disputes/${encodeURIComponent(String(queryArg.disputeId))}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    decideDispute: build.mutation<DecideDisputeApiResponse, DecideDisputeApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/disputes/${encodeURIComponent(String(queryArg.disputeId))}/decide`,
        method: 'POST',
        body: queryArg.disputeDecisionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listStylists: build.query<ListStylistsApiResponse, ListStylistsApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/stylists`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getStylist: build.query<GetStylistApiResponse, GetStylistApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/stylists/${encodeURIComponent(String(queryArg.professionalId))}`,
      }),
    }),
    addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/stylists/${encodeURIComponent(String(queryArg.professionalId))}/favourite`,
        method: 'PUT',
      }),
    }),
    removeFavourite: build.mutation<RemoveFavouriteApiResponse, RemoveFavouriteApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/stylists/${encodeURIComponent(String(queryArg.professionalId))}/favourite`,
        method: 'DELETE',
      }),
    }),
    setRebookingReminder: build.mutation<
      SetRebookingReminderApiResponse,
      SetRebookingReminderApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/me/stylists/${encodeURIComponent(String(queryArg.professionalId))}/reminder`,
        method: 'PUT',
        body: queryArg.reminderInput,
      }),
    }),
    removeRebookingReminder: build.mutation<
      RemoveRebookingReminderApiResponse,
      RemoveRebookingReminderApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/me/stylists/${encodeURIComponent(String(queryArg.professionalId))}/reminder`,
        method: 'DELETE',
      }),
    }),
    downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
      query: (queryArg) => ({
        url: `/v1/uploads/${encodeURIComponent(String(queryArg.uploadId))}`,
      }),
    }),
    downloadThumbnail: build.query<DownloadThumbnailApiResponse, DownloadThumbnailApiArg>({
      query: (queryArg) => ({
        url: `/v1/uploads/${encodeURIComponent(String(queryArg.uploadId))}/thumbnail`,
      }),
    }),
    downloadDocumentPage: build.query<DownloadDocumentPageApiResponse, DownloadDocumentPageApiArg>({
      query: (queryArg) => ({
        url: `/v1/uploads/${encodeURIComponent(String(queryArg.uploadId))}/pages/${encodeURIComponent(String(queryArg.pageNumber))}`,
      }),
    }),
    getDocumentPreview: build.query<GetDocumentPreviewApiResponse, GetDocumentPreviewApiArg>({
      query: (queryArg) => ({
        url: `/v1/uploads/${encodeURIComponent(String(queryArg.uploadId))}/pages`,
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/v1/reports`,
        method: 'POST',
        body: queryArg.reportInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getQueueCounts: build.query<GetQueueCountsApiResponse, GetQueueCountsApiArg>({
      query: () => ({ url: `/v1/moderation/counts` }),
    }),
    listPendingVerifications: build.query<
      ListPendingVerificationsApiResponse,
      ListPendingVerificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/moderation/verifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    approveVerification: build.mutation<ApproveVerificationApiResponse, ApproveVerificationApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/verifications/${encodeURIComponent(String(queryArg.professionalId))}/approve`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    rejectVerification: build.mutation<RejectVerificationApiResponse, RejectVerificationApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/verifications/${encodeURIComponent(String(queryArg.professionalId))}/reject`,
        method: 'POST',
        body: queryArg.decisionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    hideVerification: build.mutation<HideVerificationApiResponse, HideVerificationApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/verifications/${encodeURIComponent(String(queryArg.professionalId))}/hide`,
        method: 'POST',
        body: queryArg.decisionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    withdrawVerification: build.mutation<
      WithdrawVerificationApiResponse,
      WithdrawVerificationApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/moderation/verifications/${encodeURIComponent(String(queryArg.professionalId))}/withdraw`,
        method: 'POST',
        body: queryArg.decisionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listOpenReports: build.query<ListOpenReportsApiResponse, ListOpenReportsApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    approveReportedItem: build.mutation<ApproveReportedItemApiResponse, ApproveReportedItemApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/reports/${encodeURIComponent(String(queryArg.reportId))}/approve`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    rejectReport: build.mutation<RejectReportApiResponse, RejectReportApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/reports/${encodeURIComponent(String(queryArg.reportId))}/reject`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    hideReportedItem: build.mutation<HideReportedItemApiResponse, HideReportedItemApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/reports/${encodeURIComponent(String(queryArg.reportId))}/hide`,
        method: 'POST',
        body: queryArg.decisionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listHiddenItems: build.query<ListHiddenItemsApiResponse, ListHiddenItemsApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/hidden-items`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    restoreHiddenItem: build.mutation<RestoreHiddenItemApiResponse, RestoreHiddenItemApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/hidden-items/${encodeURIComponent(String(queryArg.hiddenItemId))}/restore`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listSuspendedAccounts: build.query<
      ListSuspendedAccountsApiResponse,
      ListSuspendedAccountsApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/moderation/suspended-accounts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    suspendAccount: build.mutation<SuspendAccountApiResponse, SuspendAccountApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/accounts/${encodeURIComponent(String(queryArg.userId))}/suspend`,
        method: 'POST',
        body: queryArg.decisionInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    liftSuspension: build.mutation<LiftSuspensionApiResponse, LiftSuspensionApiArg>({
      query: (queryArg) => ({
        url: `/v1/moderation/accounts/${encodeURIComponent(String(queryArg.userId))}/lift`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/v1/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadCount: build.query<GetUnreadCountApiResponse, GetUnreadCountApiArg>({
      query: () => ({ url: `/v1/notifications/unread-count` }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/notifications/read`,
        method: 'POST',
        body: queryArg.markReadInput,
      }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/push-token`,
        method: 'PUT',
        body: queryArg.pushTokenInput,
      }),
    }),
    registerTimeZone: build.mutation<RegisterTimeZoneApiResponse, RegisterTimeZoneApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/time-zone`,
        method: 'PUT',
        body: queryArg.timeZoneInput,
      }),
    }),
    createOffer: build.mutation<CreateOfferApiResponse, CreateOfferApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/offers`,
        method: 'POST',
        body: queryArg.offerInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listReceivedOffers: build.query<ListReceivedOffersApiResponse, ListReceivedOffersApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/offers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markOffersSeen: build.mutation<MarkOffersSeenApiResponse, MarkOffersSeenApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/offers/seen`,
        method: 'POST',
        body: queryArg.seenOffersInput,
      }),
    }),
    getOfferOptions: build.query<GetOfferOptionsApiResponse, GetOfferOptionsApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/offer-options`,
        params: {
          durationMin: queryArg.durationMin,
          placeType: queryArg.placeType,
          extraStart: queryArg.extraStart,
        },
      }),
    }),
    listSentOffers: build.query<ListSentOffersApiResponse, ListSentOffersApiArg>({
      query: (queryArg) => ({
        url: `/v1/offers`,
        params: {
          status: queryArg.status,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    updateOffer: build.mutation<UpdateOfferApiResponse, UpdateOfferApiArg>({
      query: (queryArg) => ({
        url: `/v1/offers/${encodeURIComponent(String(queryArg.offerId))}`,
        method: 'PUT',
        body: queryArg.offerInput,
      }),
    }),
    withdrawOffer: build.mutation<WithdrawOfferApiResponse, WithdrawOfferApiArg>({
      query: (queryArg) => ({
        url: `/v1/offers/${encodeURIComponent(String(queryArg.offerId))}/withdraw`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/v1/places`,
        params: {
          query: queryArg.query,
          country: queryArg.country,
          language: queryArg.language,
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    getPinLocation: build.query<GetPinLocationApiResponse, GetPinLocationApiArg>({
      query: (queryArg) => ({
        url: `/v1/places/reverse`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    getProfessional: build.query<GetProfessionalApiResponse, GetProfessionalApiArg>({
      query: (queryArg) => ({
        url: `/v1/professionals/${encodeURIComponent(String(queryArg.professionalId))}`,
      }),
    }),
    getOwnProfile: build.query<GetOwnProfileApiResponse, GetOwnProfileApiArg>({
      query: () => ({ url: `/v1/me/profile` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/v1/me/profile`, method: 'PUT', body: queryArg.profileUpdate }),
    }),
    listPortfolio: build.query<ListPortfolioApiResponse, ListPortfolioApiArg>({
      query: () => ({ url: `/v1/me/portfolio` }),
    }),
    addPortfolioImage: build.mutation<AddPortfolioImageApiResponse, AddPortfolioImageApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/portfolio`,
        method: 'POST',
        body: queryArg.portfolioInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updatePortfolioCaption: build.mutation<
      UpdatePortfolioCaptionApiResponse,
      UpdatePortfolioCaptionApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/me/portfolio/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'PATCH',
        body: queryArg.captionInput,
      }),
    }),
    deletePortfolioImage: build.mutation<
      DeletePortfolioImageApiResponse,
      DeletePortfolioImageApiArg
    >({
      query: (queryArg) => ({
        url: `/v1/me/portfolio/${encodeURIComponent(String(queryArg.itemId))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    saveDocument: build.mutation<SaveDocumentApiResponse, SaveDocumentApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/verification/documents/${encodeURIComponent(String(queryArg.kind))}`,
        method: 'PUT',
        body: queryArg.documentInput,
      }),
    }),
    deleteDocument: build.mutation<DeleteDocumentApiResponse, DeleteDocumentApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/verification/documents/${encodeURIComponent(String(queryArg.kind))}`,
        method: 'DELETE',
      }),
    }),
    submitVerification: build.mutation<SubmitVerificationApiResponse, SubmitVerificationApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/verification`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createRequest: build.mutation<CreateRequestApiResponse, CreateRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests`,
        method: 'POST',
        body: queryArg.requestInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests`,
        params: {
          status: queryArg.status,
          draftId: queryArg.draftId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listNearbyRequests: build.query<ListNearbyRequestsApiResponse, ListNearbyRequestsApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/nearby`,
        params: {
          serviceType: queryArg.serviceType,
          ids: queryArg.ids,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    estimateRequest: build.query<EstimateRequestApiResponse, EstimateRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/estimate`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          serviceType: queryArg.serviceType,
        },
      }),
    }),
    getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}`,
      }),
    }),
    updateRequest: build.mutation<UpdateRequestApiResponse, UpdateRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}`,
        method: 'PATCH',
        body: queryArg.requestUpdate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    publishRequest: build.mutation<PublishRequestApiResponse, PublishRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/publish`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    declineRequest: build.mutation<DeclineRequestApiResponse, DeclineRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/decline`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    repostRequest: build.mutation<RepostRequestApiResponse, RepostRequestApiArg>({
      query: (queryArg) => ({
        url: `/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/repost`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getRescheduleOptions: build.query<GetRescheduleOptionsApiResponse, GetRescheduleOptionsApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/reschedule-options`,
      }),
    }),
    proposeReschedule: build.mutation<ProposeRescheduleApiResponse, ProposeRescheduleApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/reschedule-proposals`,
        method: 'POST',
        body: queryArg.proposalInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    acceptReschedule: build.mutation<AcceptRescheduleApiResponse, AcceptRescheduleApiArg>({
      query: (queryArg) => ({
        url: `/v1/reschedule-proposals/${encodeURIComponent(String(queryArg.proposalId))}/accept`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    declineReschedule: build.mutation<DeclineRescheduleApiResponse, DeclineRescheduleApiArg>({
      query: (queryArg) => ({
        url: `/v1/reschedule-proposals/${encodeURIComponent(String(queryArg.proposalId))}/decline`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    withdrawReschedule: build.mutation<WithdrawRescheduleApiResponse, WithdrawRescheduleApiArg>({
      query: (queryArg) => ({
        url: `/v1/reschedule-proposals/${encodeURIComponent(String(queryArg.proposalId))}/withdraw`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
      query: (queryArg) => ({
        url: `/v1/professionals/${encodeURIComponent(String(queryArg.professionalId))}/reviews`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/review`,
        method: 'POST',
        body: queryArg.reviewInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
      query: (queryArg) => ({
        url: `/v1/reviews/${encodeURIComponent(String(queryArg.reviewId))}/reply`,
        method: 'POST',
        body: queryArg.replyInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getStatistics: build.query<GetStatisticsApiResponse, GetStatisticsApiArg>({
      query: () => ({ url: `/v1/me/statistics` }),
    }),
    exportEarnings: build.query<ExportEarningsApiResponse, ExportEarningsApiArg>({
      query: () => ({ url: `/v1/me/statistics/export` }),
    }),
    estimateAreaDemand: build.query<EstimateAreaDemandApiResponse, EstimateAreaDemandApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/area-demand`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          radiusKm: queryArg.radiusKm,
        },
      }),
    }),
    getDecidingFactor: build.query<GetDecidingFactorApiResponse, GetDecidingFactorApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/deciding-factor`,
      }),
    }),
    saveDecidingFactor: build.mutation<SaveDecidingFactorApiResponse, SaveDecidingFactorApiArg>({
      query: (queryArg) => ({
        url: `/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/deciding-factor`,
        method: 'PUT',
        body: queryArg.factorInput,
      }),
    }),
    getSchedule: build.query<GetScheduleApiResponse, GetScheduleApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/schedule`,
        params: {
          date: queryArg.date,
          dayCount: queryArg.dayCount,
        },
      }),
    }),
    getOverlaps: build.query<GetOverlapsApiResponse, GetOverlapsApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/schedule/overlaps`,
        params: {
          start: queryArg.start,
          end: queryArg.end,
        },
      }),
    }),
    createBusyPeriod: build.mutation<CreateBusyPeriodApiResponse, CreateBusyPeriodApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/busy-periods`,
        method: 'POST',
        body: queryArg.busyPeriodInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listBusyPeriods: build.query<ListBusyPeriodsApiResponse, ListBusyPeriodsApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/busy-periods`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getBusyPeriod: build.query<GetBusyPeriodApiResponse, GetBusyPeriodApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/busy-periods/${encodeURIComponent(String(queryArg.busyPeriodId))}`,
      }),
    }),
    updateBusyPeriod: build.mutation<UpdateBusyPeriodApiResponse, UpdateBusyPeriodApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/busy-periods/${encodeURIComponent(String(queryArg.busyPeriodId))}`,
        method: 'PUT',
        body: queryArg.busyPeriodInput,
      }),
    }),
    deleteBusyPeriod: build.mutation<DeleteBusyPeriodApiResponse, DeleteBusyPeriodApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/busy-periods/${encodeURIComponent(String(queryArg.busyPeriodId))}`,
        method: 'DELETE',
      }),
    }),
    getWorkingHours: build.query<GetWorkingHoursApiResponse, GetWorkingHoursApiArg>({
      query: () => ({ url: `/v1/me/working-hours` }),
    }),
    saveWorkingHours: build.mutation<SaveWorkingHoursApiResponse, SaveWorkingHoursApiArg>({
      query: (queryArg) => ({
        url: `/v1/me/working-hours`,
        method: 'PUT',
        body: queryArg.workingHours,
      }),
    }),
    createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>({
      query: (queryArg) => ({
        url: `/v1/uploads`,
        method: 'POST',
        body: queryArg.bodyCreateUpload,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type ExportAccountApiResponse = /** status 200 Successful Response */ Blob;
export type ExportAccountApiArg = void;
export type CreateBlockApiResponse = /** status 201 Successful Response */ BlockedPerson;
export type CreateBlockApiArg = {
  'Idempotency-Key'?: string;
  blockInput: BlockInput;
};
export type ListBlocksApiResponse = /** status 200 Successful Response */ PageBlockedPerson;
export type ListBlocksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  blockId: string;
};
export type GetAppSupportApiResponse = /** status 200 Successful Response */ AppSupport;
export type GetAppSupportApiArg = void;
export type ReportAppErrorApiResponse = unknown;
export type ReportAppErrorApiArg = {
  appErrorInput: AppErrorInput;
};
export type ListAppointmentsApiResponse =
  /** status 200 Successful Response */ PageAppointmentDetail;
export type ListAppointmentsApiArg = {
  period?: AppointmentPeriod | null;
  cursor?: string | null;
  limit?: number;
};
export type GetAppointmentApiResponse = /** status 200 Successful Response */ AppointmentDetail;
export type GetAppointmentApiArg = {
  appointmentId: string;
};
export type CancelAppointmentApiResponse = /** status 200 Successful Response */ AppointmentDetail;
export type CancelAppointmentApiArg = {
  appointmentId: string;
  'Idempotency-Key'?: string;
  body: CancellationInput | null;
};
export type CompleteAppointmentApiResponse =
  /** status 200 Successful Response */ AppointmentDetail;
export type CompleteAppointmentApiArg = {
  appointmentId: string;
  'Idempotency-Key'?: string;
};
export type SendCodeApiResponse = /** status 200 Successful Response */ CodeReceipt;
export type SendCodeApiArg = {
  'Idempotency-Key'?: string;
  codeInput: CodeInput;
};
export type SignInApiResponse = /** status 200 Successful Response */ SignedIn | SignUpRequired;
export type SignInApiArg = {
  'Idempotency-Key'?: string;
  signInInput: SignInInput;
};
export type SignUpApiResponse = /** status 201 Successful Response */ SignedIn;
export type SignUpApiArg = {
  'Idempotency-Key'?: string;
  signUpInput: SignUpInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SendEmailChangeCodesApiResponse = /** status 200 Successful Response */ CodeReceipt;
export type SendEmailChangeCodesApiArg = {
  'Idempotency-Key'?: string;
  emailChangeCodesInput: EmailChangeCodesInput;
};
export type ChangeEmailApiResponse = /** status 200 Successful Response */ Account;
export type ChangeEmailApiArg = {
  emailChangeInput: EmailChangeInput;
};
export type AcceptOfferApiResponse = /** status 201 Successful Response */ AppointmentDetail;
export type AcceptOfferApiArg = {
  offerId: string;
  'Idempotency-Key'?: string;
  acceptanceInput: AcceptanceInput;
};
export type CancelRequestApiResponse = /** status 200 Successful Response */ ClientRequest;
export type CancelRequestApiArg = {
  requestId: string;
  'Idempotency-Key'?: string;
};
export type GetCalendarFeedApiResponse = /** status 200 Successful Response */ CalendarFeedLink;
export type GetCalendarFeedApiArg = void;
export type CreateCalendarFeedApiResponse = /** status 200 Successful Response */ CalendarFeedLink;
export type CreateCalendarFeedApiArg = void;
export type DeleteCalendarFeedApiResponse = unknown;
export type DeleteCalendarFeedApiArg = void;
export type DownloadCalendarFeedApiResponse = /** status 200 Successful Response */ string;
export type DownloadCalendarFeedApiArg = {
  token: string;
};
export type OpenConversationApiResponse = /** status 200 Successful Response */ ConversationDetail;
export type OpenConversationApiArg = {
  conversationInput: ConversationInput;
};
export type ListConversationsApiResponse = /** status 200 Successful Response */ ConversationPage;
export type ListConversationsApiArg = {
  requestId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  after?: number;
  before?: number;
  cursor?: string | null;
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 Successful Response */ MessageDetail;
export type SendMessageApiArg = {
  conversationId: string;
  'Idempotency-Key'?: string;
  messageInput: MessageInput;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  conversationId: string;
  body: ReadInput | null;
};
export type LookUpAccountsApiResponse = /** status 200 Successful Response */ LookupResult;
export type LookUpAccountsApiArg = {
  lookupInput: LookupInput;
};
export type ViewAccountApiResponse = /** status 200 Successful Response */ ModeratedAccount;
export type ViewAccountApiArg = {
  userId: string;
};
export type ListAccountHistoryApiResponse = /** status 200 Successful Response */ HistoryPage;
export type ListAccountHistoryApiArg = {
  userId: string;
  kind?: HistoryKind;
  cursor?: string | null;
  limit?: number;
};
export type GetOverviewApiResponse = /** status 200 Successful Response */ Overview;
export type GetOverviewApiArg = void;
export type CreateDisputeApiResponse = /** status 201 Successful Response */ AppointmentDetail;
export type CreateDisputeApiArg = {
  appointmentId: string;
  'Idempotency-Key'?: string;
  disputeInput: DisputeInput;
};
export type ListOpenDisputesApiResponse = /** status 200 Successful Response */ PageOpenDispute;
export type ListOpenDisputesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListDisputeMessagesApiResponse =
  /** status 200 Successful Response */ PageMessageDetail;
export type ListDisputeMessagesApiArg = {
  disputeId: string;
  cursor?: string | null;
  limit?: number;
};
export type DecideDisputeApiResponse = unknown;
export type DecideDisputeApiArg = {
  disputeId: string;
  'Idempotency-Key'?: string;
  disputeDecisionInput: DisputeDecisionInput;
};
export type ListStylistsApiResponse = /** status 200 Successful Response */ PageStylist;
export type ListStylistsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetStylistApiResponse = /** status 200 Successful Response */ StylistDetail;
export type GetStylistApiArg = {
  professionalId: string;
};
export type AddFavouriteApiResponse = unknown;
export type AddFavouriteApiArg = {
  professionalId: string;
};
export type RemoveFavouriteApiResponse = unknown;
export type RemoveFavouriteApiArg = {
  professionalId: string;
};
export type SetRebookingReminderApiResponse = unknown;
export type SetRebookingReminderApiArg = {
  professionalId: string;
  reminderInput: ReminderInput;
};
export type RemoveRebookingReminderApiResponse = unknown;
export type RemoveRebookingReminderApiArg = {
  professionalId: string;
};
export type DownloadFileApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadFileApiArg = {
  uploadId: string;
};
export type DownloadThumbnailApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadThumbnailApiArg = {
  uploadId: string;
};
export type DownloadDocumentPageApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadDocumentPageApiArg = {
  uploadId: string;
  pageNumber: number;
};
export type GetDocumentPreviewApiResponse = /** status 200 Successful Response */ DocumentPreview;
export type GetDocumentPreviewApiArg = {
  uploadId: string;
};
export type CreateReportApiResponse = /** status 201 Successful Response */ ReportReceipt;
export type CreateReportApiArg = {
  'Idempotency-Key'?: string;
  reportInput: ReportInput;
};
export type GetQueueCountsApiResponse = /** status 200 Successful Response */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListPendingVerificationsApiResponse =
  /** status 200 Successful Response */ PagePendingVerification;
export type ListPendingVerificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveVerificationApiResponse = unknown;
export type ApproveVerificationApiArg = {
  professionalId: string;
  'Idempotency-Key'?: string;
};
export type RejectVerificationApiResponse = unknown;
export type RejectVerificationApiArg = {
  professionalId: string;
  'Idempotency-Key'?: string;
  decisionInput: DecisionInput;
};
export type HideVerificationApiResponse = unknown;
export type HideVerificationApiArg = {
  professionalId: string;
  'Idempotency-Key'?: string;
  decisionInput: DecisionInput;
};
export type WithdrawVerificationApiResponse = unknown;
export type WithdrawVerificationApiArg = {
  professionalId: string;
  'Idempotency-Key'?: string;
  decisionInput: DecisionInput;
};
export type ListOpenReportsApiResponse = /** status 200 Successful Response */ PageOpenReport;
export type ListOpenReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveReportedItemApiResponse = unknown;
export type ApproveReportedItemApiArg = {
  reportId: string;
  'Idempotency-Key'?: string;
};
export type RejectReportApiResponse = unknown;
export type RejectReportApiArg = {
  reportId: string;
  'Idempotency-Key'?: string;
};
export type HideReportedItemApiResponse = unknown;
export type HideReportedItemApiArg = {
  reportId: string;
  'Idempotency-Key'?: string;
  decisionInput: DecisionInput;
};
export type ListHiddenItemsApiResponse = /** status 200 Successful Response */ PageHiddenItem;
export type ListHiddenItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RestoreHiddenItemApiResponse = unknown;
export type RestoreHiddenItemApiArg = {
  hiddenItemId: string;
  'Idempotency-Key'?: string;
};
export type ListSuspendedAccountsApiResponse =
  /** status 200 Successful Response */ PageSuspendedAccount;
export type ListSuspendedAccountsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SuspendAccountApiResponse = unknown;
export type SuspendAccountApiArg = {
  userId: string;
  'Idempotency-Key'?: string;
  decisionInput: DecisionInput;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
  'Idempotency-Key'?: string;
};
export type ListNotificationsApiResponse = /** status 200 Successful Response */ PageInboxItem;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadCountApiResponse = /** status 200 Successful Response */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkNotificationsReadApiResponse = /** status 200 Successful Response */ UnreadCount;
export type MarkNotificationsReadApiArg = {
  markReadInput: MarkReadInput;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenInput: PushTokenInput;
};
export type RegisterTimeZoneApiResponse = unknown;
export type RegisterTimeZoneApiArg = {
  timeZoneInput: TimeZoneInput;
};
export type CreateOfferApiResponse = /** status 201 Successful Response */ SentOffer;
export type CreateOfferApiArg = {
  requestId: string;
  'Idempotency-Key'?: string;
  offerInput: OfferInput;
};
export type ListReceivedOffersApiResponse = /** status 200 Successful Response */ PageReceivedOffer;
export type ListReceivedOffersApiArg = {
  requestId: string;
  cursor?: string | null;
  limit?: number;
};
export type MarkOffersSeenApiResponse = unknown;
export type MarkOffersSeenApiArg = {
  requestId: string;
  seenOffersInput: SeenOffersInput;
};
export type GetOfferOptionsApiResponse = /** status 200 Successful Response */ OfferOptions;
export type GetOfferOptionsApiArg = {
  requestId: string;
  durationMin?: number | null;
  placeType?: PlaceType | null;
  extraStart?: string | null;
};
export type ListSentOffersApiResponse = /** status 200 Successful Response */ PageSentOffer;
export type ListSentOffersApiArg = {
  status?: OfferStatus | null;
  cursor?: string | null;
  limit?: number;
};
export type UpdateOfferApiResponse = /** status 200 Successful Response */ SentOffer;
export type UpdateOfferApiArg = {
  offerId: string;
  offerInput: OfferInput;
};
export type WithdrawOfferApiResponse = /** status 200 Successful Response */ SentOffer;
export type WithdrawOfferApiArg = {
  offerId: string;
  'Idempotency-Key'?: string;
};
export type SearchPlacesApiResponse = /** status 200 Successful Response */ PagePlace;
export type SearchPlacesApiArg = {
  query: string;
  country: Country;
  language?: Language | null;
  lat?: number | null;
  lng?: number | null;
};
export type GetPinLocationApiResponse = /** status 200 Successful Response */ PinLocation;
export type GetPinLocationApiArg = {
  lat: number;
  lng: number;
};
export type GetProfessionalApiResponse = /** status 200 Successful Response */ PublicProfile;
export type GetProfessionalApiArg = {
  professionalId: string;
};
export type GetOwnProfileApiResponse = /** status 200 Successful Response */ OwnProfile;
export type GetOwnProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ OwnProfile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ListPortfolioApiResponse = /** status 200 Successful Response */ PagePortfolioImage;
export type ListPortfolioApiArg = void;
export type AddPortfolioImageApiResponse = /** status 201 Successful Response */ PortfolioImage;
export type AddPortfolioImageApiArg = {
  'Idempotency-Key'?: string;
  portfolioInput: PortfolioInput;
};
export type UpdatePortfolioCaptionApiResponse =
  /** status 200 Successful Response */ PortfolioImage;
export type UpdatePortfolioCaptionApiArg = {
  itemId: string;
  captionInput: CaptionInput;
};
export type DeletePortfolioImageApiResponse = unknown;
export type DeletePortfolioImageApiArg = {
  itemId: string;
  'Idempotency-Key'?: string;
};
export type SaveDocumentApiResponse = unknown;
export type SaveDocumentApiArg = {
  kind: DocumentKind;
  documentInput: DocumentInput;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  kind: DocumentKind;
};
export type SubmitVerificationApiResponse = unknown;
export type SubmitVerificationApiArg = {
  'Idempotency-Key'?: string;
};
export type CreateRequestApiResponse = /** status 201 Successful Response */ ClientRequest;
export type CreateRequestApiArg = {
  'Idempotency-Key'?: string;
  requestInput: RequestInput;
};
export type ListRequestsApiResponse = /** status 200 Successful Response */ PageClientRequest;
export type ListRequestsApiArg = {
  status?: RequestFilter | null;
  draftId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListNearbyRequestsApiResponse =
  /** status 200 Successful Response */ PageProfessionalRequest;
export type ListNearbyRequestsApiArg = {
  serviceType?: ServiceType | null;
  /** Comma-separated request ids. The response has those that the list has now, in one unordered page, and the other parameters are ignored. */
  ids?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type EstimateRequestApiResponse = /** status 200 Successful Response */ RequestEstimate;
export type EstimateRequestApiArg = {
  lat: number;
  lng: number;
  serviceType: ServiceType;
};
export type GetRequestApiResponse =
  /** status 200 Successful Response */ ClientRequest | ProfessionalRequest;
export type GetRequestApiArg = {
  requestId: string;
};
export type UpdateRequestApiResponse = /** status 200 Successful Response */ ClientRequest;
export type UpdateRequestApiArg = {
  requestId: string;
  'Idempotency-Key'?: string;
  requestUpdate: RequestUpdate;
};
export type PublishRequestApiResponse = /** status 200 Successful Response */ ClientRequest;
export type PublishRequestApiArg = {
  requestId: string;
  'Idempotency-Key'?: string;
};
export type DeclineRequestApiResponse = unknown;
export type DeclineRequestApiArg = {
  requestId: string;
  'Idempotency-Key'?: string;
};
export type RepostRequestApiResponse = /** status 201 Successful Response */ ClientRequest;
export type RepostRequestApiArg = {
  requestId: string;
  'Idempotency-Key'?: string;
};
export type GetRescheduleOptionsApiResponse =
  /** status 200 Successful Response */ RescheduleOptions;
export type GetRescheduleOptionsApiArg = {
  appointmentId: string;
};
export type ProposeRescheduleApiResponse = /** status 201 Successful Response */ ProposalDetail;
export type ProposeRescheduleApiArg = {
  appointmentId: string;
  'Idempotency-Key'?: string;
  proposalInput: ProposalInput;
};
export type AcceptRescheduleApiResponse = /** status 200 Successful Response */ AppointmentDetail;
export type AcceptRescheduleApiArg = {
  proposalId: string;
  'Idempotency-Key'?: string;
};
export type DeclineRescheduleApiResponse = /** status 200 Successful Response */ ProposalDetail;
export type DeclineRescheduleApiArg = {
  proposalId: string;
  'Idempotency-Key'?: string;
};
export type WithdrawRescheduleApiResponse = /** status 200 Successful Response */ ProposalDetail;
export type WithdrawRescheduleApiArg = {
  proposalId: string;
  'Idempotency-Key'?: string;
};
export type ListReviewsApiResponse = /** status 200 Successful Response */ PagePublicReview;
export type ListReviewsApiArg = {
  professionalId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateReviewApiResponse = /** status 201 Successful Response */ PublicReview;
export type CreateReviewApiArg = {
  appointmentId: string;
  'Idempotency-Key'?: string;
  reviewInput: ReviewInput;
};
export type CreateReplyApiResponse = /** status 201 Successful Response */ PublicReview;
export type CreateReplyApiArg = {
  reviewId: string;
  'Idempotency-Key'?: string;
  replyInput: ReplyInput;
};
export type GetStatisticsApiResponse = /** status 200 Successful Response */ Statistics;
export type GetStatisticsApiArg = void;
export type ExportEarningsApiResponse = /** status 200 Successful Response */ string;
export type ExportEarningsApiArg = void;
export type EstimateAreaDemandApiResponse = /** status 200 Successful Response */ AreaDemand;
export type EstimateAreaDemandApiArg = {
  lat: number;
  lng: number;
  radiusKm: number;
};
export type GetDecidingFactorApiResponse = /** status 200 Successful Response */ FactorQuestion;
export type GetDecidingFactorApiArg = {
  appointmentId: string;
};
export type SaveDecidingFactorApiResponse = unknown;
export type SaveDecidingFactorApiArg = {
  appointmentId: string;
  factorInput: FactorInput;
};
export type GetScheduleApiResponse = /** status 200 Successful Response */ Schedule;
export type GetScheduleApiArg = {
  date: string;
  dayCount?: number;
};
export type GetOverlapsApiResponse = /** status 200 Successful Response */ Overlaps;
export type GetOverlapsApiArg = {
  start: string;
  end: string;
};
export type CreateBusyPeriodApiResponse = /** status 201 Successful Response */ BusyPeriodDetail;
export type CreateBusyPeriodApiArg = {
  'Idempotency-Key'?: string;
  busyPeriodInput: BusyPeriodInput;
};
export type ListBusyPeriodsApiResponse = /** status 200 Successful Response */ PageBusyPeriodDetail;
export type ListBusyPeriodsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetBusyPeriodApiResponse = /** status 200 Successful Response */ BusyPeriodDetail;
export type GetBusyPeriodApiArg = {
  busyPeriodId: string;
};
export type UpdateBusyPeriodApiResponse = /** status 200 Successful Response */ BusyPeriodDetail;
export type UpdateBusyPeriodApiArg = {
  busyPeriodId: string;
  busyPeriodInput: BusyPeriodInput;
};
export type DeleteBusyPeriodApiResponse = unknown;
export type DeleteBusyPeriodApiArg = {
  busyPeriodId: string;
};
export type GetWorkingHoursApiResponse = /** status 200 Successful Response */ WorkingHours;
export type GetWorkingHoursApiArg = void;
export type SaveWorkingHoursApiResponse = /** status 200 Successful Response */ WorkingHours;
export type SaveWorkingHoursApiArg = {
  workingHours: WorkingHours;
};
export type CreateUploadApiResponse = /** status 201 Successful Response */ FileLink;
export type CreateUploadApiArg = {
  'Idempotency-Key'?: string;
  bodyCreateUpload: BodyCreateUpload;
};
export type Role = 'client' | 'professional' | 'moderator';
export type Country = 'GR' | 'NL';
export type Language = 'en' | 'el' | 'nl';
export type NotificationSettings = {
  newRequests: boolean;
  offers: boolean;
  messages: boolean;
  reminders: boolean;
  email: boolean;
  onlyMyServices: boolean;
  quietFrom: string | null;
  quietTo: string | null;
  /** The day on which alerts resume. */
  pausedUntil: string | null;
};
export type Account = {
  id: string;
  role: Role;
  email: string;
  displayName: string;
  phone: string | null;
  country: Country;
  language: Language;
  createdAt: string;
  isNameLocked: boolean;
  notificationPreferences: NotificationSettings;
};
export type ErrorResponse = {
  code:
    | 'invalid_input'
    | 'unauthenticated'
    | 'account_exists'
    | 'sign_up_expired'
    | 'forbidden'
    | 'account_deleted'
    | 'account_suspended'
    | 'not_found'
    | 'method_not_allowed'
    | 'timeout'
    | 'invalid_state'
    | 'idempotency_key_reused'
    | 'request_closed'
    | 'request_changed'
    | 'request_has_offers'
    | 'offer_exists'
    | 'offer_changed'
    | 'offer_unavailable'
    | 'offer_start_passed'
    | 'professional_unavailable'
    | 'already_reviewed'
    | 'conversation_closed'
    | 'unanswered_message_limit'
    | 'profile_incomplete'
    | 'portfolio_limit'
    | 'open_request_limit'
    | 'busy_period_limit'
    | 'storage_limit'
    | 'body_too_large'
    | 'unreadable_document'
    | 'update_required'
    | 'resend_too_soon'
    | 'sign_in_limit'
    | 'wrong_code_limit'
    | 'daily_request_limit'
    | 'daily_offer_limit'
    | 'daily_conversation_limit'
    | 'daily_message_limit'
    | 'daily_upload_limit'
    | 'daily_report_limit'
    | 'reschedule_limit'
    | 'area_change_limit'
    | 'internal_error'
    | 'email_unavailable'
    | 'storage_unavailable'
    | 'overloaded';
  message: string;
  fields: {
    [key: string]:
      | 'required'
      | 'invalid'
      | 'too_long'
      | 'too_low'
      | 'too_high'
      | 'not_multiple'
      | 'invalid_email'
      | 'mixed_alphabets'
      | 'undeliverable_email'
      | 'email_unchanged'
      | 'email_taken'
      | 'invalid_phone'
      | 'wrong_code'
      | 'expired_code'
      | 'superseded_code'
      | 'account_deleted'
      | 'name_locked'
      | 'date_out_of_range'
      | 'time_passed'
      | 'time_skipped'
      | 'window_reversed'
      | 'empty_period'
      | 'period_too_long'
      | 'periods_overlap'
      | 'outside_service_countries'
      | 'outside_own_country'
      | 'not_on_request_date'
      | 'schedule_conflict'
      | 'start_unchanged'
      | 'premises_missing'
      | 'premises_in_use'
      | 'upload_missing'
      | 'unsupported_file'
      | 'too_many_pixels';
  };
  /** Present only where it refines `code`. */
  reason?: 'expired' | null;
};
export type NotificationSettingsUpdate = {
  newRequests?: boolean | null;
  offers?: boolean | null;
  messages?: boolean | null;
  reminders?: boolean | null;
  email?: boolean | null;
  onlyMyServices?: boolean | null;
  quietFrom?: string | null;
  quietTo?: string | null;
  pausedUntil?: string | null;
};
export type AccountUpdate = {
  displayName?: string | null;
  phone?: string | null;
  language?: Language | null;
  notificationPreferences?: NotificationSettingsUpdate | null;
};
export type ServiceType = 'cut' | 'colour' | 'styling' | 'treatment' | 'other';
export type BlockedRequest = {
  serviceType: ServiceType;
  locality: string;
  date: string;
};
export type BlockedPerson = {
  /** The id of the block. */
  id: string;
  displayName: string | null;
  /** Set when the name was never shared. */
  request: BlockedRequest | null;
  createdAt: string;
};
export type BlockTargetType = 'request' | 'professional' | 'appointment' | 'conversation';
export type BlockInput = {
  targetType: BlockTargetType;
  targetId: string;
};
export type PageBlockedPerson = {
  items: BlockedPerson[];
  nextCursor: string | null;
};
export type AppSupport = {
  contactEmail: string;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
};
export type AppErrorInput = {
  type: string;
  /** `function@line:column` in the app's bundle, innermost first. */
  frames: string[];
  appVersion?: string | null;
  platform: string;
};
export type ProposalStatus =
  'pending' | 'accepted' | 'declined' | 'withdrawn' | 'superseded' | 'expired' | 'cancelled';
export type ProposalDetail = {
  id: string;
  appointmentId: string;
  proposedBy: Role;
  start: string;
  end: string;
  message: string | null;
  status: ProposalStatus;
  expiresAt: string;
  actions: ('accept' | 'decline' | 'withdraw')[];
};
export type PlaceType = 'client' | 'premises';
export type AppointmentStatus = 'scheduled' | 'completed' | 'cancelled';
export type CancellationReason =
  'plans_changed' | 'illness' | 'no_show' | 'could_not_attend' | 'agreed' | 'account_closed';
export type DisputeOutcome = 'took_place' | 'client_absent' | 'professional_absent' | 'no_fault';
export type AppointmentDispute = {
  id: string;
  openedBy: Role;
  /** Only its author and moderators can read it. */
  text: string | null;
  /** Null until a moderator has decided. */
  outcome: DisputeOutcome | null;
};
export type AppointmentClient = {
  displayName: string;
  shortName: string;
  isActive: boolean;
  phone: string | null;
  email: string | null;
};
export type FileLink = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type SpokenLanguage =
  | 'el'
  | 'nl'
  | 'en'
  | 'de'
  | 'fr'
  | 'es'
  | 'it'
  | 'pt'
  | 'sq'
  | 'bg'
  | 'ro'
  | 'pl'
  | 'ru'
  | 'uk'
  | 'tr'
  | 'ar';
export type PriceRecord = {
  /** Clients who say that they paid the agreed price. */
  keptCount: number;
  answerCount: number;
};
export type ProfessionalSummary = {
  id: string;
  displayName: string;
  avatar: FileLink | null;
  isVerified: boolean;
  /** False for a deleted or suspended account. */
  isActive: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  completedCount: number;
  cancelledCount: number;
  salonName: string | null;
  spokenLanguages: SpokenLanguage[];
  /** Null below 5 answers. */
  priceRecord: PriceRecord | null;
};
export type HairLength = 'short' | 'medium' | 'long' | 'very_long';
export type HairTexture = 'straight' | 'wavy' | 'curly' | 'coily';
export type ColorHistory = 'natural' | 'dyed' | 'bleached';
export type PlacePreference = 'client' | 'premises' | 'either';
export type RequestStatus = 'open' | 'booked' | 'cancelled' | 'expired';
export type RequestSummary = {
  id: string;
  /** Raised by each edit. */
  version: number;
  serviceType: ServiceType;
  description: string;
  notes: string[];
  personCount: number | null;
  photos: FileLink[];
  photoUrls: string[];
  hairLength: HairLength | null;
  hairTexture: HairTexture | null;
  colorHistory: ColorHistory | null;
  date: string;
  timeFrom: string;
  timeTo: string;
  locality: string;
  country: Country;
  placePreference: PlacePreference;
  travelRadiusKm: number | null;
  status: RequestStatus;
  offerCount: number;
  createdAt: string;
};
export type Reply = {
  text: string;
  createdAt: string;
};
export type AppointmentReview = {
  stars: number;
  text: string | null;
  reply: Reply | null;
};
export type AppointmentDetail = {
  id: string;
  requestId: string;
  offerId: string;
  clientId: string;
  professionalId: string;
  serviceType: ServiceType;
  priceCents: number;
  /** The message of the accepted offer. */
  message: string | null;
  /** True if a moderator has hidden that message. */
  isMessageHidden: boolean;
  start: string;
  end: string;
  /** The start before the latest reschedule. */
  previousStart: string | null;
  /** The pending proposal. */
  rescheduleProposal: ProposalDetail | null;
  placeType: PlaceType;
  addressText: string | null;
  addressDetails: string | null;
  lat: number | null;
  lng: number | null;
  /** When false, directions use `addressText`. */
  isPinExact: boolean | null;
  locality: string;
  country: Country;
  status: AppointmentStatus;
  cancelledBy: Role | null;
  cancellationReasonCode: CancellationReason | null;
  cancellationReason: string | null;
  disputeDeadline: string | null;
  dispute: AppointmentDispute | null;
  client: AppointmentClient;
  professional: ProfessionalSummary;
  professionalPhone: string | null;
  /** Null when a moderator has hidden it. */
  request: RequestSummary | null;
  review: AppointmentReview | null;
  /** The caller's block of the other party. */
  blockId: string | null;
  actions: (
    'cancel' | 'reschedule' | 'report_no_show' | 'dispute' | 'complete' | 'review' | 'duplicate'
  )[];
};
export type PageAppointmentDetail = {
  items: AppointmentDetail[];
  nextCursor: string | null;
};
export type AppointmentPeriod = 'upcoming' | 'past';
export type CancellationInput = {
  /** `no_show` (the other party was absent), `could_not_attend` and `agreed` apply from the start time on. */
  reasonCode?: ('plans_changed' | 'illness' | 'no_show' | 'could_not_attend' | 'agreed') | null;
  reason?: string | null;
};
export type CodeReceipt = {
  /** Differs from the given one if that one has ended. */
  challengeId: string;
  resendAfterSeconds: number;
};
export type CodeInput = {
  email: string;
  language: Language;
  /** For a resend: the new code supersedes this challenge's earlier codes. */
  challengeId?: string | null;
};
export type SignedIn = {
  token: string;
  user: Account;
};
export type SignUpRequired = {
  signUpToken: string;
};
export type SignInInput = {
  challengeId: string;
  email: string;
  code: string;
  /** Replaces the account's language. */
  language?: Language | null;
};
export type SignUpInput = {
  signUpToken: string;
  role: 'client' | 'professional';
  country: Country;
  language: Language;
  displayName: string;
  phone: string;
};
export type EmailChangeCodesInput = {
  /** The new address. */
  email: string;
  /** For a resend. */
  challengeId?: string | null;
};
export type EmailChangeInput = {
  challengeId: string;
  /** The new address. */
  email: string;
  /** The code that was sent to the current address. */
  currentCode: string;
  /** The code that was sent to the new address. */
  newCode: string;
};
export type AcceptanceInput = {
  /** The version of the offer that the client saw. */
  version: number;
};
export type OfferAuthor = {
  displayName: string;
  avatar: FileLink | null;
};
export type Booking = {
  appointmentId: string;
  professional: OfferAuthor;
  priceCents: number;
  start: string;
  end: string;
  isCancelled: boolean;
};
export type InvitationStatus = 'pending' | 'unanswered' | 'offered' | 'declined';
export type Invitation = {
  professional: OfferAuthor;
  status: InvitationStatus;
};
export type ClientRequest = {
  id: string;
  /** Raised by each edit. */
  version: number;
  serviceType: ServiceType;
  description: string;
  notes: string[];
  personCount: number | null;
  photos: FileLink[];
  photoUrls: string[];
  hairLength: HairLength | null;
  hairTexture: HairTexture | null;
  colorHistory: ColorHistory | null;
  date: string;
  timeFrom: string;
  timeTo: string;
  locality: string;
  country: Country;
  placePreference: PlacePreference;
  travelRadiusKm: number | null;
  status: RequestStatus;
  offerCount: number;
  createdAt: string;
  view: 'client';
  clientId: string;
  lat: number | null;
  lng: number | null;
  isPinExact: boolean | null;
  addressText: string | null;
  addressDetails: string | null;
  /** Null until professionals have been matched. */
  notifiedCount: number | null;
  /** Of the offers that can be accepted. */
  lowestPriceCents: number | null;
  /** The first three whose offer can be accepted. */
  bidders: OfferAuthor[];
  /** Acceptable offers that the client has not seen. */
  newOfferCount: number;
  booking: Booking | null;
  /** Null unless the request is direct. */
  invitedProfessionalId: string | null;
  /** Null unless it is direct and open. */
  invitation: Invitation | null;
  /** `edit` allows any change, and `amend` only more notes and photos. */
  actions: ('edit' | 'amend' | 'publish' | 'cancel' | 'duplicate' | 'repost')[];
};
export type CalendarFeedLink = {
  /** Relative, and readable without a session. Null while there is no feed. */
  url: string | null;
};
export type ConversationOffer = {
  id: string;
  priceCents: number;
  /** Before its last price change. */
  previousPriceCents: number | null;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
};
export type ConversationAppointment = {
  id: string;
  priceCents: number;
  start: string;
  placeType: PlaceType;
  status: AppointmentStatus;
};
export type QuickReply = 'ask_photo' | 'ask_included' | 'on_my_way' | 'running_late' | 'arrived';
export type LineKind =
  | 'offer_sent'
  | 'offer_changed'
  | 'offer_withdrawn'
  | 'booked'
  | 'reschedule_proposed'
  | 'reschedule_accepted'
  | 'reschedule_declined'
  | 'reschedule_withdrawn'
  | 'cancelled'
  | 'cancellation_reverted';
export type MessageLine = {
  kind: LineKind;
  priceCents: number;
  previousPriceCents: number | null;
  start: string;
};
export type MessageDetail = {
  id: string;
  /** Counts from 1 in each conversation, without gaps. */
  sequence: number;
  senderRole: Role;
  text: string | null;
  photo: FileLink | null;
  quickReply: QuickReply | null;
  /** Set for a change to the offer or appointment. */
  line: MessageLine | null;
  /** A moderator has hidden the content. */
  isHidden: boolean;
  /** Of the caller's own messages only. */
  idempotencyKey: string | null;
  createdAt: string;
};
export type ClosedReason =
  | 'other_offer_chosen'
  | 'request_cancelled'
  | 'request_expired'
  | 'appointment_cancelled'
  | 'contact_ended'
  | 'unavailable';
export type ConversationDetail = {
  id: string;
  requestId: string;
  professionalId: string;
  /** Null while the other party is anonymous. */
  partyName: string | null;
  /** Whether the professional sees the short name. */
  isClientNamed: boolean;
  /** The professional's avatar or the request's photo. */
  image: FileLink | null;
  serviceType: ServiceType;
  date: string;
  locality: string;
  country: Country;
  /** The pending offer. */
  offer: ConversationOffer | null;
  appointment: ConversationAppointment | null;
  lastMessage: MessageDetail | null;
  /** The last that is not a line. */
  lastWrittenMessage: MessageDetail | null;
  unreadCount: number;
  /** The last message that the other party has read. */
  seenSequence: number;
  seenAt: string | null;
  /** Changes when a stored message changes. */
  historyVersion: number;
  closedReason: ClosedReason | null;
  /** What a professional may still send until the client answers or books. */
  remainingMessageCount: number | null;
  quickReplies: QuickReply[];
  actions: ('send' | 'offer' | 'edit_offer' | 'accept_offer')[];
};
export type ConversationInput = {
  requestId: string;
  /** For a client. Defaults to the booked professional. */
  professionalId?: string | null;
};
export type ConversationPage = {
  items: ConversationDetail[];
  nextCursor: string | null;
  /** The unread messages of all the caller's conversations. */
  unreadCount: number;
};
export type MessagePage = {
  items: MessageDetail[];
  nextCursor: string | null;
  conversation: ConversationDetail;
};
export type MessageInput = {
  text?: string | null;
  /** An upload with `purpose=message`. */
  photoId?: string | null;
  quickReply?: QuickReply | null;
};
export type ReadInput = {
  /** The last message that was shown. Defaults to the newest. */
  sequence?: number | null;
};
export type FoundAccount = {
  id: string;
  role: Role;
  displayName: string;
  language: Language;
  isSuspended: boolean;
  /** Null once the account is deleted. */
  email: string | null;
  phone: string | null;
  country: Country;
  createdAt: string;
};
export type LookupResult = {
  /** Accounts can share a phone number. */
  accounts: FoundAccount[];
};
export type LookupInput = {
  /** A whole email address or phone number. */
  query: string;
};
export type VerificationStatus = 'unsubmitted' | 'pending' | 'verified' | 'rejected';
export type ModeratedAccount = {
  id: string;
  role: Role;
  displayName: string;
  language: Language;
  isSuspended: boolean;
  /** Null once the account is deleted. */
  email: string | null;
  phone: string | null;
  country: Country;
  createdAt: string;
  verification: VerificationStatus | null;
  appointmentCount: number;
  noShowCount: number;
  /** Reports about the account, not by it. */
  reportCount: number;
  actions: ('suspend' | 'lift' | 'withdrawVerification')[];
};
export type ModeratedUser = {
  id: string;
  role: Role;
  displayName: string;
  language: Language;
  isSuspended: boolean;
};
export type AppointmentEntry = {
  type: 'appointment';
  id: string;
  serviceType: ServiceType;
  priceCents: number;
  start: string;
  country: Country;
  status: AppointmentStatus;
  cancelledBy: Role | null;
  absentRole: Role | null;
  otherParty: ModeratedUser;
};
export type ReportTargetType =
  'request' | 'offer' | 'portfolio' | 'review' | 'reply' | 'message' | 'person' | 'appointment';
export type Violation =
  | 'spam'
  | 'offensive'
  | 'off_topic'
  | 'misleading'
  | 'copied'
  | 'personal_data'
  | 'harassment'
  | 'impersonation'
  | 'unsafe'
  | 'overcharged';
export type ReportStatus = 'open' | 'resolved';
export type ReportEntry = {
  type: 'report';
  id: string;
  targetType: ReportTargetType;
  isAutomatic: boolean;
  reasonCode: Violation | null;
  reason: string | null;
  status: ReportStatus;
  createdAt: string;
};
export type DecisionKind =
  | 'approve_verification'
  | 'reject_verification'
  | 'withdraw_verification'
  | 'approve_reported_item'
  | 'dismiss_report'
  | 'hide_item'
  | 'restore_item'
  | 'suspend_account'
  | 'lift_suspension';
export type DecisionEntry = {
  type: 'decision';
  id: string;
  kind: DecisionKind;
  /** The listed reason in the caller's language, then the typed text. */
  reason: string | null;
  moderatorName: string;
  createdAt: string;
};
export type LookupMethod = 'email' | 'phone' | 'id';
export type LookupEntry = {
  type: 'lookup';
  id: string;
  method: LookupMethod;
  moderatorName: string;
  createdAt: string;
};
export type HistoryPage = {
  items: (AppointmentEntry | ReportEntry | DecisionEntry | LookupEntry)[];
  nextCursor: string | null;
};
export type HistoryKind = 'appointments' | 'no_shows' | 'reports' | 'decisions' | 'lookups';
export type MarketFigures = {
  requestCount: number;
  /** Requests that got an offer. */
  answeredCount: number;
  /** Among the answered requests. */
  medianFirstOfferSeconds: number | null;
  bookingCount: number;
  /** Those who sent one of the offers. */
  activeProfessionalCount: number;
  /** Requests that no professional's area covered. */
  unreachedCount: number;
};
export type TownOverview = {
  name: string;
  country: Country;
  figures: MarketFigures;
};
export type Overview = {
  total: MarketFigures;
  /** Most requests first. */
  towns: TownOverview[];
};
export type DisputeInput = {
  text: string;
};
export type DisputeParty = {
  id: string;
  displayName: string;
  /** The party's undisputed or upheld no-shows. */
  noShowCount: number;
};
export type OpenDispute = {
  id: string;
  appointmentId: string;
  serviceType: ServiceType;
  priceCents: number;
  start: string;
  placeType: PlaceType;
  country: Country;
  client: DisputeParty;
  professional: DisputeParty;
  cancelledAt: string;
  cancellationReasonCode: CancellationReason | null;
  cancellationReason: string | null;
  /** The other party cancelled. */
  openedBy: Role;
  /** An account deletion erases this and `cancellationReason`. */
  text: string | null;
  createdAt: string;
};
export type PageOpenDispute = {
  items: OpenDispute[];
  nextCursor: string | null;
};
export type PageMessageDetail = {
  items: MessageDetail[];
  nextCursor: string | null;
};
export type DisputeDecisionInput = {
  outcome: DisputeOutcome;
};
export type Visit = {
  requestId: string;
  serviceType: ServiceType;
  start: string;
  end: string;
};
export type Reminder = {
  weekCount: number;
  dueAt: string;
};
export type Stylist = {
  professional: ProfessionalSummary;
  isFavourite: boolean;
  lastVisit: Visit | null;
  reminder: Reminder | null;
};
export type PageStylist = {
  items: Stylist[];
  nextCursor: string | null;
};
export type StylistDetail = {
  professional: ProfessionalSummary;
  isFavourite: boolean;
  lastVisit: Visit | null;
  reminder: Reminder | null;
  /** The request to prefill a direct one from: that of the last visit, or else the caller's latest. If its location has been erased, it has that of the latest request. */
  template: ClientRequest | null;
};
export type ReminderInput = {
  weekCount: 4 | 6 | 8;
};
export type DocumentPreview = {
  /** The first pages of the PDF, as JPEG images. */
  pages: FileLink[];
  totalPageCount: number;
};
export type ReportReceipt = {
  id: string;
  status: ReportStatus;
};
export type ReportInput = {
  targetType: ReportTargetType;
  /** For a reply, the id of its review. For a person, the id of a professional, or of the caller's conversation or appointment with them. */
  targetId: string;
  reasonCode?: Violation | null;
  /** Required without `reasonCode`. */
  reason?: string | null;
};
export type QueueCounts = {
  verificationCount: number;
  reportCount: number;
  disputeCount: number;
  totalCount: number;
  oldestQueuedAt: string | null;
};
export type PortfolioImage = {
  id: string;
  image: FileLink;
  caption: string | null;
  createdAt: string;
};
export type DocumentKind = 'id' | 'licence';
export type Document = {
  id: string;
  kind: DocumentKind;
  file: FileLink;
  contentType: string;
  submittedAt: string;
};
export type PendingVerification = {
  professionalId: string;
  displayName: string;
  email: string;
  phone: string | null;
  country: Country;
  language: Language;
  avatar: FileLink | null;
  bio: string;
  services: ServiceType[];
  areaLocality: string | null;
  areaRadiusKm: number | null;
  premisesAddress: string | null;
  portfolio: PortfolioImage[];
  documents: Document[];
  submittedAt: string;
  actions: ('approve' | 'reject' | 'hide')[];
};
export type PagePendingVerification = {
  items: PendingVerification[];
  nextCursor: string | null;
};
export type DecisionReason =
  | 'spam'
  | 'offensive'
  | 'off_topic'
  | 'misleading'
  | 'copied'
  | 'personal_data'
  | 'harassment'
  | 'impersonation'
  | 'unsafe'
  | 'overcharged'
  | 'repeated'
  | 'forged'
  | 'unreadable'
  | 'name_mismatch'
  | 'invalid_licence';
export type DecisionInput = {
  reasonCode?: DecisionReason | null;
  /** Required without `reasonCode`. */
  reason?: string | null;
};
export type ItemContent = {
  text: string | null;
  images: FileLink[];
  serviceType: ServiceType | null;
  priceCents: number | null;
  stars: number | null;
  start: string | null;
  /** The zone of an appointment's `start`. */
  country: Country | null;
  createdAt: string;
};
export type OpenReport = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  /** Null when the author has deleted the item. */
  content: ItemContent | null;
  /** Before a reported message. */
  earlierMessages: MessageDetail[];
  /** The text when it was reported, if the author has since edited or deleted it. */
  originalText: string | null;
  author: ModeratedUser;
  /** From the word list; `reason` has the matched words. */
  isAutomatic: boolean;
  reasonCode: Violation | null;
  /** An account deletion erases this and `reasonCode`. */
  reason: string | null;
  /** The users with an open report on the item. */
  reportCount: number;
  createdAt: string;
  actions: ('approve' | 'reject' | 'hide' | 'suspend')[];
};
export type PageOpenReport = {
  items: OpenReport[];
  nextCursor: string | null;
};
export type HiddenItem = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  content: ItemContent;
  author: ModeratedUser;
  /** The listed reason in the caller's language, then the typed text. */
  reason: string | null;
  moderatorName: string;
  hiddenAt: string;
  actions: ('restore' | 'suspend')[];
};
export type PageHiddenItem = {
  items: HiddenItem[];
  nextCursor: string | null;
};
export type SuspendedAccount = {
  user: ModeratedUser;
  email: string;
  /** The listed reason in the caller's language, then the typed text. */
  reason: string | null;
  moderatorName: string;
  suspendedAt: string;
  actions: 'lift'[];
};
export type PageSuspendedAccount = {
  items: SuspendedAccount[];
  nextCursor: string | null;
};
export type NotificationKind =
  | 'new_request'
  | 'request_expired'
  | 'request_amended'
  | 'request_reposted'
  | 'invitation'
  | 'publish_prompt'
  | 'rebooking_reminder'
  | 'new_offer'
  | 'offer_changed'
  | 'offer_withdrawn'
  | 'offer_declined'
  | 'offer_start_passed'
  | 'new_message'
  | 'appointment_booked'
  | 'appointment_cancelled'
  | 'appointment_address_changed'
  | 'appointment_reminder'
  | 'appointment_rescheduled'
  | 'reschedule_proposed'
  | 'reschedule_declined'
  | 'reschedule_withdrawn'
  | 'reschedule_expired'
  | 'dispute_opened'
  | 'dispute_decided'
  | 'review_prompt'
  | 'new_review'
  | 'review_reply'
  | 'verification_approved'
  | 'verification_rejected'
  | 'item_hidden'
  | 'item_restored'
  | 'report_resolved'
  | 'account_suspended'
  | 'suspension_lifted'
  | 'queue_alert'
  | 'queue_digest';
export type InboxItem = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  isRead: boolean;
  createdAt: string;
  requestId: string | null;
  appointmentId: string | null;
  professionalId: string | null;
};
export type PageInboxItem = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type MarkReadInput = {
  /** The notification that the user has seen. */
  notificationId: string;
  /** Also mark every older one read. */
  includesOlder?: boolean;
};
export type DevicePlatform = 'ios' | 'android';
export type PushTokenInput = {
  token: string;
  platform: DevicePlatform;
};
export type TimeZoneInput = {
  /** The device's IANA time zone, or null if it is unknown. */
  timeZone: string | null;
};
export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn';
export type OfferCloseReason =
  | 'other_offer_chosen'
  | 'request_cancelled'
  | 'expired'
  | 'hidden'
  | 'withdrawn'
  | 'schedule_conflict'
  | 'unavailable';
export type SentOffer = {
  id: string;
  requestId: string;
  professionalId: string;
  priceCents: number;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
  message: string | null;
  /** A moderator has hidden the offer and its message. */
  isHidden: boolean;
  status: OfferStatus;
  closeReason: OfferCloseReason | null;
  version: number;
  /** The client has seen this version. */
  isSeen: boolean;
  isDifferentTime: boolean;
  appointmentId: string | null;
  appointmentStatus: AppointmentStatus | null;
  createdAt: string;
  actions: ('edit' | 'withdraw')[];
  request: RequestSummary;
};
export type OfferInput = {
  priceCents: number;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
  message?: string | null;
  /** If the request has another version, the call fails. */
  requestVersion?: number | null;
};
export type ReceivedOffer = {
  id: string;
  requestId: string;
  professionalId: string;
  professional: ProfessionalSummary;
  portfolioPreview: PortfolioImage[];
  priceCents: number;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
  premisesLocality: string | null;
  premisesDistanceKm: number | null;
  message: string | null;
  status: OfferStatus;
  version: number;
  isSeen: boolean;
  isDifferentTime: boolean;
  isDifferentPlace: boolean;
  exceedsTravelRadius: boolean;
  createdAt: string;
  actions: 'accept'[];
};
export type PageReceivedOffer = {
  items: ReceivedOffer[];
  nextCursor: string | null;
};
export type OfferVersion = {
  id: string;
  version: number;
};
export type SeenOffersInput = {
  offers: OfferVersion[];
};
export type OfferDefaults = {
  /** Null without an earlier offer for the service. */
  priceCents: number | null;
  durationMin: number;
  placeType: PlaceType;
  /** Of the repeated offer, if still free. */
  proposedStart: string | null;
  message: string | null;
};
export type SlotStatus = 'free' | 'past' | 'conflict' | 'unreachable';
export type SlotNeighbor = {
  start: string;
  end: string;
  /** `other` for a busy period. */
  serviceType: ServiceType;
  isBusyPeriod: boolean;
  label: string | null;
  /** 0 for a busy period without a place. */
  distanceKm: number;
  travelMin: number;
  isReachable: boolean;
};
export type StartSlot = {
  start: string;
  status: SlotStatus;
  hasScheduleFit: boolean;
  /** Less than 30 minutes plus the travel time away, and so never suggested. */
  isShortNotice: boolean;
  isOutsideHours: boolean;
  previous: SlotNeighbor | null;
  next: SlotNeighbor | null;
};
export type SuggestionReason =
  'after_previous' | 'before_next' | 'earliest' | 'latest' | 'free' | 'outside_hours';
export type StartSuggestion = {
  start: string;
  reason: SuggestionReason;
};
export type PriceRange = {
  lowCents: number;
  highCents: number;
};
export type OfferOptions = {
  offerDefaults: OfferDefaults;
  /** To the request's position on the grid. Null without premises. */
  premisesDistanceKm: number | null;
  slots: StartSlot[];
  suggestedStart: string | null;
  /** Up to three, `suggestedStart` first. */
  suggestions: StartSuggestion[];
  /** Of other professionals' bookings nearby. Null with fewer than 10. */
  usualPrice: PriceRange | null;
  travelSpeedKmh: number;
};
export type PageSentOffer = {
  items: SentOffer[];
  nextCursor: string | null;
};
export type PlacePrecision = 'address' | 'street' | 'postcode' | 'locality';
export type Place = {
  label: string;
  /** A second line that tells results apart. */
  detail: string;
  /** The address to keep, with the street and number. */
  addressText: string;
  /** Null when neither the data nor the query has one. */
  street: string | null;
  houseNumber: string | null;
  /** The postcode and town, which follow the house number. */
  areaText: string;
  /** False when the query names no town or postcode. */
  isAreaTyped: boolean;
  lat: number;
  lng: number;
  country: Country;
  precision: PlacePrecision;
};
export type PagePlace = {
  items: Place[];
  nextCursor: string | null;
};
export type PinLocation = {
  country: Country | null;
  locality: string | null;
  /** Within 100 m, from the Dutch register. */
  nearestAddress: string | null;
};
export type PublicProfile = {
  id: string;
  displayName: string;
  avatar: FileLink | null;
  isVerified: boolean;
  /** False for a deleted or suspended account. */
  isActive: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  completedCount: number;
  cancelledCount: number;
  salonName: string | null;
  spokenLanguages: SpokenLanguage[];
  /** Null below 5 answers. */
  priceRecord: PriceRecord | null;
  bio: string;
  services: ServiceType[];
  areaLocality: string | null;
  premisesLocality: string | null;
  portfolio: PortfolioImage[];
  returningClientCount: number;
  /** Review counts for 1 to 5 stars. */
  ratingDistribution: number[];
  createdAt: string;
  /** The caller's block of this professional. */
  blockId: string | null;
};
export type VerificationStep = 'bio' | 'services' | 'area' | 'id' | 'licence';
export type OwnProfile = {
  id: string;
  displayName: string;
  avatar: FileLink | null;
  isVerified: boolean;
  /** False for a deleted or suspended account. */
  isActive: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  completedCount: number;
  cancelledCount: number;
  salonName: string | null;
  spokenLanguages: SpokenLanguage[];
  /** Null below 5 answers. */
  priceRecord: PriceRecord | null;
  country: Country;
  bio: string;
  services: ServiceType[];
  sharesPhone: boolean;
  premisesAddress: string | null;
  premisesLat: number | null;
  premisesLng: number | null;
  isPremisesPinExact: boolean | null;
  /** Appointments that have not started and are at a previous premises address. */
  movableAppointmentCount: number;
  areaLat: number | null;
  areaLng: number | null;
  areaRadiusKm: number | null;
  areaLocality: string | null;
  portfolioCount: number;
  documents: Document[];
  verification: VerificationStatus;
  /** The listed reason in the caller's language, then the typed text. */
  rejectionReason: string | null;
  missingSteps: VerificationStep[];
  canSubmit: boolean;
  canEditDocuments: boolean;
};
export type ProfileUpdate = {
  bio?: string | null;
  avatarId?: string | null;
  services?: ServiceType[] | null;
  salonName?: string | null;
  spokenLanguages?: SpokenLanguage[] | null;
  sharesPhone?: boolean | null;
  premisesAddress?: string | null;
  premisesLat?: number | null;
  premisesLng?: number | null;
  /** Whether the pin is at the door. When null, it is unless the pin is the position of a search result for a postcode or locality. */
  isPremisesPinExact?: boolean | null;
  /** True moves the appointments of `movableAppointmentCount` to the premises, and notifies their clients. */
  movesAppointments?: boolean | null;
  areaLat?: number | null;
  areaLng?: number | null;
  areaRadiusKm?: number | null;
};
export type PagePortfolioImage = {
  items: PortfolioImage[];
  nextCursor: string | null;
};
export type PortfolioInput = {
  uploadId: string;
  caption?: string | null;
};
export type CaptionInput = {
  caption: string | null;
};
export type DocumentInput = {
  uploadId: string;
};
export type RequestInput = {
  /** The caller's id for this request. If one of their requests already has it, that request is returned unchanged. */
  draftId?: string | null;
  /** Only this professional sees the request, until it is published. */
  invitedProfessionalId?: string | null;
  serviceType: ServiceType;
  description?: string;
  photoIds?: string[];
  personCount?: number | null;
  date: string;
  timeFrom: string;
  /** 00:00 is the end of `date`, and is stored as 23:59. */
  timeTo: string;
  lat: number;
  lng: number;
  /** Whether the pin is at the door. When null, it is unless the pin is the position of a search result for a postcode or locality. */
  isPinExact?: boolean | null;
  addressText: string;
  addressDetails?: string | null;
  placePreference?: PlacePreference;
  travelRadiusKm?: number | null;
  hairLength?: HairLength | null;
  hairTexture?: HairTexture | null;
  colorHistory?: ColorHistory | null;
};
export type PageClientRequest = {
  items: ClientRequest[];
  nextCursor: string | null;
};
export type RequestFilter = 'open' | 'booked' | 'closed';
export type OwnOffer = {
  id: string;
  requestId: string;
  professionalId: string;
  priceCents: number;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
  message: string | null;
  /** A moderator has hidden the offer and its message. */
  isHidden: boolean;
  status: OfferStatus;
  closeReason: OfferCloseReason | null;
  version: number;
  /** The client has seen this version. */
  isSeen: boolean;
  isDifferentTime: boolean;
  appointmentId: string | null;
  appointmentStatus: AppointmentStatus | null;
  createdAt: string;
  actions: ('edit' | 'withdraw')[];
};
export type ProfessionalRequest = {
  id: string;
  /** Raised by each edit. */
  version: number;
  serviceType: ServiceType;
  description: string;
  notes: string[];
  personCount: number | null;
  photos: FileLink[];
  photoUrls: string[];
  hairLength: HairLength | null;
  hairTexture: HairTexture | null;
  colorHistory: ColorHistory | null;
  date: string;
  timeFrom: string;
  timeTo: string;
  locality: string;
  country: Country;
  placePreference: PlacePreference;
  travelRadiusKm: number | null;
  status: RequestStatus;
  offerCount: number;
  createdAt: string;
  view: 'professional';
  lat: number | null;
  lng: number | null;
  distanceKm: number | null;
  /** The caller's latest offer. */
  ownOffer: OwnOffer | null;
  hasScheduleFit: boolean;
  /** Only the caller sees the request. */
  isDirect: boolean;
  /** The short name of a client who has visited the caller and invited them. */
  returningClientName: string | null;
  actions: ('offer' | 'decline')[];
};
export type PageProfessionalRequest = {
  items: ProfessionalRequest[];
  nextCursor: string | null;
};
export type RequestEstimate = {
  /** As professionals will see it: that of the pin's grid cell. */
  locality: string;
  matchingProfessionalCount: number;
  priceRange: PriceRange | null;
};
export type RequestUpdate = {
  serviceType?: ServiceType | null;
  description?: string | null;
  notes?: string[] | null;
  photoIds?: string[] | null;
  personCount?: number | null;
  date?: string | null;
  timeFrom?: string | null;
  timeTo?: string | null;
  lat?: number | null;
  lng?: number | null;
  /** Whether the pin is at the door. When null, it is unless the pin is the position of a search result for a postcode or locality. */
  isPinExact?: boolean | null;
  addressText?: string | null;
  addressDetails?: string | null;
  placePreference?: PlacePreference | null;
  travelRadiusKm?: number | null;
  hairLength?: HairLength | null;
  hairTexture?: HairTexture | null;
  colorHistory?: ColorHistory | null;
};
export type RescheduleDay = {
  date: string;
  /** When the professional is free and working. */
  starts: string[];
};
export type RescheduleOptions = {
  /** Every day that a proposal may name. */
  days: RescheduleDay[];
};
export type ProposalInput = {
  start: string;
  message?: string | null;
};
export type PublicReview = {
  id: string;
  professionalId: string;
  authorName: string;
  serviceType: ServiceType;
  stars: number;
  text: string | null;
  createdAt: string;
  reply: Reply | null;
  actions: ('reply' | 'report' | 'report_reply')[];
};
export type PagePublicReview = {
  items: PublicReview[];
  nextCursor: string | null;
};
export type ReviewInput = {
  stars: number;
  text?: string | null;
  /** Published only in the total of the professional's `priceRecord`. */
  paidAgreedPrice?: boolean | null;
};
export type ReplyInput = {
  text: string;
};
export type MonthlyEarnings = {
  /** YYYY-MM, in the zone of the professional's country. */
  month: string;
  /** The agreed prices of completed appointments. */
  earnedCents: number;
  completedCount: number;
};
export type DecidingFactor = 'price' | 'time' | 'reviews' | 'portfolio' | 'place';
export type FactorCount = {
  factor: DecidingFactor;
  count: number;
};
export type Statistics = {
  /** Twelve months, ending with the current one. */
  months: MonthlyEarnings[];
  /** The agreed prices of all scheduled appointments. */
  bookedCents: number;
  bookedCount: number;
  wonOfferCount: number;
  /** Accepted and declined offers. */
  decidedOfferCount: number;
  /** Over the latest completed appointments. */
  hourlyRateCents: number | null;
  returningClientCount: number;
  /** What decided the bookings that went to others, most frequent first. Empty below 5 answers, and updated once for each 5 further answers. */
  lostOfferFactors: FactorCount[];
};
export type AreaDemand = {
  /** Requests posted in the 30 days before today, rounded down to a multiple of 5. */
  requestCount: number;
};
export type FactorQuestion = {
  /** False for a booking without competing offers. */
  isApplicable: boolean;
  factor: DecidingFactor | null;
};
export type FactorInput = {
  factor: DecidingFactor;
};
export type Travel = {
  durationMin: number;
  availableMin: number;
  isReachable: boolean;
};
export type ScheduledAppointmentEntry = {
  id: string;
  start: string;
  end: string;
  serviceType: ServiceType;
  priceCents: number;
  placeType: PlaceType;
  locality: string;
  clientName: string;
  isReturningClient: boolean;
  kind: 'appointment';
  travel: Travel | null;
};
export type BusyPeriodPlace = {
  addressText: string;
  lat: number;
  lng: number;
};
export type BusyPeriodEntry = {
  id: string;
  start: string;
  end: string;
  label: string | null;
  place: BusyPeriodPlace | null;
  kind: 'busy_period';
  travel: Travel | null;
};
export type GapRequest = {
  id: string;
  serviceType: ServiceType;
  locality: string;
  /** The first start in the gap, for the default duration. */
  start: string;
};
export type GapEntry = {
  kind: 'gap';
  start: string;
  end: string;
  /** The open requests that fit, travel included. */
  requests: GapRequest[];
};
export type ScheduleDay = {
  date: string;
  start: string;
  end: string;
  /** It has no working hours, or one busy period covers them. */
  isOff: boolean;
  /** Of the appointments that start on this day. */
  appointmentCount: number;
  totalCents: number;
  /** By start. An entry that crosses midnight is in each of its days. */
  entries: (ScheduledAppointmentEntry | BusyPeriodEntry | GapEntry)[];
};
export type Schedule = {
  days: ScheduleDay[];
};
export type OverlappingOffer = {
  id: string;
  start: string;
  serviceType: ServiceType;
  priceCents: number;
  locality: string;
};
export type ScheduledAppointment = {
  id: string;
  start: string;
  end: string;
  serviceType: ServiceType;
  priceCents: number;
  placeType: PlaceType;
  locality: string;
  clientName: string;
  isReturningClient: boolean;
};
export type BusyPeriodDetail = {
  id: string;
  start: string;
  end: string;
  label: string | null;
  place: BusyPeriodPlace | null;
};
export type Overlaps = {
  /** Pending; saving the period withdraws them. */
  offers: OverlappingOffer[];
  /** Upcoming; they stay scheduled. */
  appointments: ScheduledAppointment[];
  /** By start; they stay as they are. */
  busyPeriods: BusyPeriodDetail[];
};
export type BusyPeriodInput = {
  start: string;
  end: string;
  label?: string | null;
  /** Used for travel times. */
  place?: BusyPeriodPlace | null;
};
export type PageBusyPeriodDetail = {
  items: BusyPeriodDetail[];
  nextCursor: string | null;
};
export type WeeklyPeriod = {
  /** 1 is Monday. */
  weekday: number;
  timeFrom: string;
  /** On the next day, unless later than `timeFrom`. */
  timeTo: string;
};
export type WorkingHours = {
  /** Empty without working hours. A break is the time between two periods. */
  periods: WeeklyPeriod[];
};
export type UploadPurpose = 'request' | 'portfolio' | 'avatar' | 'document' | 'message';
export type BodyCreateUpload = {
  file: Blob;
  purpose: UploadPurpose;
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useExportAccountQuery,
  useLazyExportAccountQuery,
  useCreateBlockMutation,
  useListBlocksQuery,
  useLazyListBlocksQuery,
  useDeleteBlockMutation,
  useGetAppSupportQuery,
  useLazyGetAppSupportQuery,
  useReportAppErrorMutation,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useCancelAppointmentMutation,
  useCompleteAppointmentMutation,
  useSendCodeMutation,
  useSignInMutation,
  useSignUpMutation,
  useSignOutMutation,
  useSendEmailChangeCodesMutation,
  useChangeEmailMutation,
  useAcceptOfferMutation,
  useCancelRequestMutation,
  useGetCalendarFeedQuery,
  useLazyGetCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useDeleteCalendarFeedMutation,
  useDownloadCalendarFeedQuery,
  useLazyDownloadCalendarFeedQuery,
  useOpenConversationMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useMarkConversationReadMutation,
  useLookUpAccountsMutation,
  useViewAccountQuery,
  useLazyViewAccountQuery,
  useListAccountHistoryQuery,
  useLazyListAccountHistoryQuery,
  useGetOverviewQuery,
  useLazyGetOverviewQuery,
  useCreateDisputeMutation,
  useListOpenDisputesQuery,
  useLazyListOpenDisputesQuery,
  useListDisputeMessagesQuery,
  useLazyListDisputeMessagesQuery,
  useDecideDisputeMutation,
  useListStylistsQuery,
  useLazyListStylistsQuery,
  useGetStylistQuery,
  useLazyGetStylistQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useSetRebookingReminderMutation,
  useRemoveRebookingReminderMutation,
  useDownloadFileQuery,
  useLazyDownloadFileQuery,
  useDownloadThumbnailQuery,
  useLazyDownloadThumbnailQuery,
  useDownloadDocumentPageQuery,
  useLazyDownloadDocumentPageQuery,
  useGetDocumentPreviewQuery,
  useLazyGetDocumentPreviewQuery,
  useCreateReportMutation,
  useGetQueueCountsQuery,
  useLazyGetQueueCountsQuery,
  useListPendingVerificationsQuery,
  useLazyListPendingVerificationsQuery,
  useApproveVerificationMutation,
  useRejectVerificationMutation,
  useHideVerificationMutation,
  useWithdrawVerificationMutation,
  useListOpenReportsQuery,
  useLazyListOpenReportsQuery,
  useApproveReportedItemMutation,
  useRejectReportMutation,
  useHideReportedItemMutation,
  useListHiddenItemsQuery,
  useLazyListHiddenItemsQuery,
  useRestoreHiddenItemMutation,
  useListSuspendedAccountsQuery,
  useLazyListSuspendedAccountsQuery,
  useSuspendAccountMutation,
  useLiftSuspensionMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
  useRegisterTimeZoneMutation,
  useCreateOfferMutation,
  useListReceivedOffersQuery,
  useLazyListReceivedOffersQuery,
  useMarkOffersSeenMutation,
  useGetOfferOptionsQuery,
  useLazyGetOfferOptionsQuery,
  useListSentOffersQuery,
  useLazyListSentOffersQuery,
  useUpdateOfferMutation,
  useWithdrawOfferMutation,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useGetPinLocationQuery,
  useLazyGetPinLocationQuery,
  useGetProfessionalQuery,
  useLazyGetProfessionalQuery,
  useGetOwnProfileQuery,
  useLazyGetOwnProfileQuery,
  useUpdateProfileMutation,
  useListPortfolioQuery,
  useLazyListPortfolioQuery,
  useAddPortfolioImageMutation,
  useUpdatePortfolioCaptionMutation,
  useDeletePortfolioImageMutation,
  useSaveDocumentMutation,
  useDeleteDocumentMutation,
  useSubmitVerificationMutation,
  useCreateRequestMutation,
  useListRequestsQuery,
  useLazyListRequestsQuery,
  useListNearbyRequestsQuery,
  useLazyListNearbyRequestsQuery,
  useEstimateRequestQuery,
  useLazyEstimateRequestQuery,
  useGetRequestQuery,
  useLazyGetRequestQuery,
  useUpdateRequestMutation,
  usePublishRequestMutation,
  useDeclineRequestMutation,
  useRepostRequestMutation,
  useGetRescheduleOptionsQuery,
  useLazyGetRescheduleOptionsQuery,
  useProposeRescheduleMutation,
  useAcceptRescheduleMutation,
  useDeclineRescheduleMutation,
  useWithdrawRescheduleMutation,
  useListReviewsQuery,
  useLazyListReviewsQuery,
  useCreateReviewMutation,
  useCreateReplyMutation,
  useGetStatisticsQuery,
  useLazyGetStatisticsQuery,
  useExportEarningsQuery,
  useLazyExportEarningsQuery,
  useEstimateAreaDemandQuery,
  useLazyEstimateAreaDemandQuery,
  useGetDecidingFactorQuery,
  useLazyGetDecidingFactorQuery,
  useSaveDecidingFactorMutation,
  useGetScheduleQuery,
  useLazyGetScheduleQuery,
  useGetOverlapsQuery,
  useLazyGetOverlapsQuery,
  useCreateBusyPeriodMutation,
  useListBusyPeriodsQuery,
  useLazyListBusyPeriodsQuery,
  useGetBusyPeriodQuery,
  useLazyGetBusyPeriodQuery,
  useUpdateBusyPeriodMutation,
  useDeleteBusyPeriodMutation,
  useGetWorkingHoursQuery,
  useLazyGetWorkingHoursQuery,
  useSaveWorkingHoursMutation,
  useCreateUploadMutation,
} = injectedRtkApi;
