import { baseApi, createPagedQuery } from './baseApi';

/** @import { ReportCaseReview, ReportCaseStatus } from './apiTypes' */

/** Two cases fill a screen, and every decision refetches the loaded pages. */
const CASE_PAGE_SIZE = 10;

const moderationApi = baseApi.enhanceEndpoints({ addTagTypes: ['Moderation'] }).injectEndpoints({
  endpoints: (build) => ({
    getQueueCounts: build.query({
      query: () => ({ url: '/moderation/queue-counts' }),
      providesTags: ['Moderation'],
    }),
    listReportCases: build.infiniteQuery({
      ...createPagedQuery(
        /** @param {ReportCaseStatus} status */
        (status) => ({
          url: '/moderation/report-cases',
          params: { status, limit: CASE_PAGE_SIZE },
        }),
      ),
      providesTags: ['Moderation'],
    }),
    reviewReportCase: build.mutation({
      /** @param {ReportCaseReview & { caseId: string }} review */
      query: ({ caseId, ...data }) => ({
        method: 'POST',
        url: `/moderation/report-cases/${caseId}/review`,
        data,
      }),
      // Also after an error, which can mean that another moderator was faster.
      invalidatesTags: ['Moderation', 'UserContent'],
    }),
    listSuspendedUsers: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/moderation/suspensions' })),
      providesTags: ['Moderation'],
    }),
    suspendUser: build.mutation({
      query: (userId) => ({ method: 'PUT', url: `/moderation/suspensions/${userId}` }),
      invalidatesTags: ['Moderation'],
    }),
    unsuspendUser: build.mutation({
      query: (userId) => ({ method: 'DELETE', url: `/moderation/suspensions/${userId}` }),
      invalidatesTags: ['Moderation'],
    }),
    listModerationActions: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/moderation/actions' })),
      providesTags: ['Moderation'],
    }),
  }),
});

/** Query options for a list that other users change at any time. */
export const FRESH_QUERY_OPTIONS = { refetchOnMountOrArgChange: true, refetchOnFocus: true };

export const {
  useGetQueueCountsQuery,
  useListModerationActionsInfiniteQuery,
  useListReportCasesInfiniteQuery,
  useListSuspendedUsersInfiniteQuery,
  useReviewReportCaseMutation,
  useSuspendUserMutation,
  useUnsuspendUserMutation,
} = moderationApi;
