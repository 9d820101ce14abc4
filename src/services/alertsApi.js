import { baseApi, createPagedQuery } from './baseApi';

/** @import { AlertPage, NewAlert, NewVacancyAlerts } from './apiTypes' */

const MAX_PAGE_SIZE = 100;

export const alertsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCurrentAlerts: build.query({
      query: () => ({ url: '/alerts', params: { scope: 'current', limit: MAX_PAGE_SIZE } }),
      /** @param {AlertPage} page */
      transformResponse: (page) => page.items,
      providesTags: ['Alert'],
    }),
    listPastAlerts: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/alerts', params: { scope: 'past' } })),
      providesTags: ['Alert'],
    }),
    createAlert: build.mutation({
      /** @param {NewAlert} data */
      query: (data) => ({ method: 'POST', url: '/alerts', data }),
      invalidatesTags: ['Alert'],
    }),
    createVacancyAlerts: build.mutation({
      /** @param {NewVacancyAlerts} data */
      query: (data) => ({ method: 'POST', url: '/alert-batches', data }),
      invalidatesTags: ['Alert'],
    }),
    cancelAlert: build.mutation({
      query: (alertId) => ({ method: 'DELETE', url: `/alerts/${alertId}` }),
      invalidatesTags: ['Alert'],
    }),
    getVacancySupport: build.query({
      query: (campsiteId) => ({ url: `/campsites/${campsiteId}/vacancy-support` }),
      providesTags: ['Campsite'],
    }),
    getAvailabilityCalendar: build.query({
      query: (campsiteId) => ({ url: `/campsites/${campsiteId}/availability` }),
      providesTags: ['Alert'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCancelAlertMutation,
  useCreateAlertMutation,
  useCreateVacancyAlertsMutation,
  useGetAvailabilityCalendarQuery,
  useGetVacancySupportQuery,
  useListCurrentAlertsQuery,
  useListPastAlertsInfiniteQuery,
} = alertsApi;
