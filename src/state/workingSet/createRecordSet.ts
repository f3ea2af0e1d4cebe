import {
  createSlice,
  original,
  type PayloadAction,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Api, ApiRequest } from '../../services/api';
import { createSerialRunner, type SerialRunner } from '../../utils/createSerialRunner';
import type { Page } from '../api/definePagedQuery';
import { convertToFailure, type Failure } from '../api/failure';
import { selectWritesByRecordId, type QueueState } from '../offlineQueue/queueSlice';
import { cacheRestored } from '../persistence/cacheRestored';
import { buildIndexedRecords, findRecord, type IndexedRecords } from './indexedRecords';

const PAGE_SIZE = 1000;

interface RecordSetState<Item> extends IndexedRecords<Item> {
  /** Whether the whole set has been fetched, now or before the last restart. */
  isLoaded: boolean;
  failure?: Failure;
}

type StateWith<Name extends string, Item> = Record<Name, RecordSetState<Item>>;

type RefreshThunk<Name extends string, Item> = ThunkAction<
  Promise<Failure | undefined>,
  StateWith<Name, Item> & { queue: QueueState },
  { api: Api },
  UnknownAction
>;

interface RecordSetOptions<Name, Item> {
  name: Name;
  /** The OpenAPI tag whose `refetch` event refreshes the set. */
  tag: string;
  /** The paged list that returns the whole set. */
  request: ApiRequest;
  getId(item: Item): string;
  /** Whether `received` replaces `stored`. Responses and events can arrive in any order. */
  isNewer(received: Item, stored: Item): boolean;
  /** Whether `request` filters `item` out. A refresh keeps such a record while it has writes. */
  isExcluded?(item: Item): boolean;
}

/** Records that the phone holds whole, whether or not a screen has shown them. */
interface RecordSet<Name extends string, Item> {
  name: Name;
  tag: string;
  reducer: Reducer<RecordSetState<Item>>;
  receive(items: Item[]): UnknownAction;
  /** Fetches every page. Resolves with the failure, if there was one. */
  refresh(): RefreshThunk<Name, Item>;
  selectAll(state: StateWith<Name, Item>): Item[];
}

async function fetchAllPages<Item>(api: Api, request: ApiRequest): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const params: ApiRequest['params'] = { ...request.params, limit: PAGE_SIZE, cursor };
    const page: Page<Item> = await api.request({ ...request, params });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export function createRecordSet<Name extends string, Item>({
  name,
  tag,
  request,
  getId,
  isNewer,
  isExcluded,
}: RecordSetOptions<Name, Item>): RecordSet<Name, Item> {
  type State = RecordSetState<Item>;
  const initialState: State = { records: [], indexById: {}, isLoaded: false };

  // Reading through the draft would create a proxy for every record.
  const getOriginalState = (draft: State) => original<object>(draft) as State;

  function keepNewerItems(state: State, items: Item[]) {
    for (const item of items) {
      const storedItem = findRecord(getOriginalState(state), getId(item));
      if (!storedItem || isNewer(item, storedItem)) {
        const index = state.indexById[getId(item)] ?? state.records.length;
        state.indexById[getId(item)] = index;
        state.records[index] = item;
      }
    }
  }

  function removeItems(state: State, ids: Set<string>) {
    if (ids.size > 0) {
      const keptItems = getOriginalState(state).records.filter(item => !ids.has(getId(item)));
      Object.assign(state, buildIndexedRecords(keptItems, getId));
    }
  }

  const { reducer, actions } = createSlice({
    name,
    initialState,
    reducers: {
      received(state, { payload }: PayloadAction<Item[]>) {
        keepNewerItems(state as State, payload);
      },
      refreshed(state, { payload }: PayloadAction<{ items: Item[]; removedIds: string[] }>) {
        removeItems(state as State, new Set(payload.removedIds));
        keepNewerItems(state as State, payload.items);
        state.isLoaded = true;
        state.failure = undefined;
      },
      refreshFailed(state, { payload }: PayloadAction<Failure>) {
        state.failure = payload;
      },
    },
    extraReducers: builder =>
      builder.addCase(cacheRestored, (state, { payload }) => {
        const items = payload[name] as Item[] | undefined;
        return items
          ? { ...initialState, ...buildIndexedRecords(items, getId), isLoaded: true }
          : state;
      }),
  });

  const fetchRecords: RefreshThunk<Name, Item> = async (dispatch, getState, { api }) => {
    const stateBefore = getState()[name];
    try {
      const items = await fetchAllPages<Item>(api, request);
      const writesByRecordId = selectWritesByRecordId(getState());
      const listedIds = new Set(items.map(getId));
      // A record that changed during the refresh may be missing from pages that were read earlier.
      const isRemoved = (item: Item) =>
        !listedIds.has(getId(item)) &&
        item === findRecord(stateBefore, getId(item)) &&
        !(writesByRecordId[getId(item)] && isExcluded?.(item));
      const removedIds = getState()[name].records.filter(isRemoved).map(getId);
      dispatch(actions.refreshed({ items, removedIds }));
    } catch (error) {
      return dispatch(actions.refreshFailed(convertToFailure(error))).payload;
    }
  };

  // Of two overlapping refreshes that disagree on a record, either could have read it last.
  const runnersByApi = new WeakMap<Api, SerialRunner<Failure | undefined>>();
  const fetchRecordsSerially: RefreshThunk<Name, Item> = (dispatch, _getState, { api }) => {
    const runSerially = runnersByApi.get(api) ?? createSerialRunner();
    runnersByApi.set(api, runSerially);
    return runSerially(() => dispatch(fetchRecords));
  };

  return {
    name,
    tag,
    reducer,
    receive: actions.received,
    refresh: () => fetchRecordsSerially,
    selectAll: state => state[name].records,
  };
}
