// SKELETON
export type GatedAction = 'ai' | 'edit' | 'export';
