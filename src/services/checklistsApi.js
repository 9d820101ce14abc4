import { baseApi } from './baseApi';

/** @import { ChecklistUpload } from './apiTypes' */

// Only checklistEffects.js calls these. The list is a mutation too, because a query would be
// cached, or merged with a request that started before the uploads.
export const checklistsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listChecklists: build.mutation({
      query: () => ({ url: '/checklists' }),
    }),
    saveChecklist: build.mutation({
      query: ({ id, title, order, items, version, pendingChange }) => ({
        method: 'PUT',
        url: `/checklists/${id}`,
        /** @type {ChecklistUpload} */
        data: { title, order, items, version, ...pendingChange },
      }),
    }),
    deleteChecklist: build.mutation({
      query: ({ id, pendingChange }) => ({
        method: 'DELETE',
        url: `/checklists/${id}`,
        params: pendingChange,
      }),
    }),
  }),
});
