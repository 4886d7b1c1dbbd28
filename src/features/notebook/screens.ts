import type { NotebookRoute } from '../../navigation/routes/notebook';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const notebookScreens: ScreenRegistry<NotebookRoute> = {
  notebook: createLazyScreen(() => import('./NotebookScreen'), 'NotebookScreen'),
  newNote: createLazyScreen(() => import('./NoteScreens'), 'NewNoteScreen'),
  note: createLazyScreen(() => import('./NoteScreens'), 'NoteScreen'),
};
