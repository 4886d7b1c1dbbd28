// SKELETON
import { createStore, type StoreApi } from 'zustand/vanilla';
type State = { modelState: 'absent' | 'downloading' | 'ready' | 'corrupt' };
export interface ModelDownload {
  store: StoreApi<State>;
}
export async function createModelDownload(_dependencies: object): Promise<ModelDownload> {
  return { store: createStore<State>(() => ({ modelState: 'ready' })) };
}
