import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import keyBy from 'lodash/keyBy';
import { createProblemReply, mockServer } from './mockServer';
import { storeSlice } from './renderApp';

export const CHECKLIST_PATH = /^\/checklists\//;

/** Each of `items` is a label, or the fields that differ from an unchecked shelter item. */
export function createTestChecklist({ items = ['Tent'], ...fields } = {}) {
  return {
    id: randomUUID(),
    title: 'Lake weekend',
    order: 0,
    version: 1,
    updatedAt: '2027-05-01T00:00:00.000Z',
    items: items.map((item, order) => ({
      id: randomUUID(),
      qty: 1,
      category: 'shelter',
      checked: false,
      order,
      ...(typeof item === 'string' ? { label: item } : item),
    })),
    ...fields,
  };
}

/** Stores `checklists` as an earlier launch by a guest would have. */
export function storeGuestChecklists(checklists) {
  const unsyncedChecklists = checklists.map((checklist) => ({
    ...checklist,
    pendingChange: { changeId: randomUUID(), baseVersion: 0 },
  }));
  const checklistsById = keyBy(unsyncedChecklists, 'id');
  return storeSlice('checklists', { device: { checklistsById, conflicts: [] } });
}

export function listItemLabels() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

/**
 * Serves one account's checklists by the API's version rules. Set the result's `fault` to
 * 'unreachable', or to 'responseLost' for requests that take effect but get no response.
 */
export function createFakeChecklistServer(checklists = []) {
  const server = { checklistsById: keyBy(checklists, 'id'), fault: null };
  const changeIdsById = {};

  /** Stores `checklist`, or without it deletes the stored one. */
  function applyChange({ url }, { baseVersion, changeId }, checklist) {
    const id = url.split('/').at(-1);
    const storedVersion = server.checklistsById[id]?.version ?? 0;
    if (baseVersion !== storedVersion && changeId !== changeIdsById[id]) {
      return createProblemReply(409, 'version_conflict');
    }
    changeIdsById[id] = changeId;
    if (checklist) server.checklistsById[id] = { id, ...checklist };
    else delete server.checklistsById[id];
    return [204];
  }

  function handlePut(request) {
    const { baseVersion, changeId, ...checklist } = JSON.parse(request.data);
    return applyChange(request, { baseVersion, changeId }, checklist);
  }

  function addFaults(handleRequest) {
    return async (request) => {
      const reply = server.fault === 'unreachable' ? null : handleRequest(request);
      if (server.fault) throw new Error('Network Error');
      return reply;
    };
  }

  const handleGet = () => [200, { items: Object.values(server.checklistsById) }];
  const handleDelete = (request) => applyChange(request, request.params);
  mockServer.onGet('/checklists').reply(addFaults(handleGet));
  mockServer.onPut(CHECKLIST_PATH).reply(addFaults(handlePut));
  mockServer.onDelete(CHECKLIST_PATH).reply(addFaults(handleDelete));
  return server;
}
