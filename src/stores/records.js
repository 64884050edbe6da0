// Tags, filters, topics and alert rules.
import { create } from 'zustand';
import { tierHas } from '../config/tiers';
import { RECORD_KINDS } from '../news/recordRules';
import { deleteRecord, insertRecord, loadRecords, patchRecord } from '../storage/records';
import { Failure } from '../utils/Failure';
import { createId } from '../utils/ids';
import { getTier } from './entitlement';

const KINDS = Object.keys(RECORD_KINDS);

const useRecordsStore = create(() => Object.fromEntries(KINDS.map((kind) => [kind, []])));

export const useRecords = (kind) => useRecordsStore((state) => state[kind]);
export const useRecord = (kind, id) => useRecords(kind).find((record) => record.id === id);
export const getRecords = (kind) => useRecordsStore.getState()[kind];

const setRecords = (kind, records) => useRecordsStore.setState({ [kind]: records });

/** What a reader made stays after a lapse, but can't be changed. */
export function requireWritable(kind) {
  if (!tierHas(getTier(), RECORD_KINDS[kind].feature)) throw new Failure('readOnly');
}

export const restoreRecords = () => Promise.all(KINDS.map(async (kind) => setRecords(kind, await loadRecords(kind))));

/** Shows at once, and is taken back if it can't be saved. */
export async function changeRecord(kind, id, changes) {
  requireWritable(kind);
  const before = getRecords(kind).find((record) => record.id === id);
  const show = (shown) =>
    setRecords(
      kind,
      getRecords(kind).map((record) => (record.id === id ? shown : record)),
    );
  show({ ...before, ...changes });
  try {
    await patchRecord(kind, id, changes);
  } catch (error) {
    show(before);
    throw error;
  }
}

/** Checks a form's values and saves them, as a new record if `id` is undefined. Resolves to the id. */
export async function saveRecord(kind, id, typed) {
  requireWritable(kind);
  const { check, initial } = RECORD_KINDS[kind];
  const others = getRecords(kind).filter((record) => record.id !== id);
  const fields = await check(typed, others);
  if (id) return changeRecord(kind, id, fields).then(() => id);
  const record = { id: createId(), createdAt: Date.now(), ...initial, ...fields };
  await insertRecord(kind, record);
  setRecords(kind, [...getRecords(kind), record]);
  return record.id;
}

export async function removeRecord(kind, id) {
  requireWritable(kind);
  await deleteRecord(kind, id);
  const remaining = getRecords(kind).filter((record) => record.id !== id);
  setRecords(kind, remaining);
}
