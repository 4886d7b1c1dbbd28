/** A page looks the same in light and dark mode, and so does what lies on it. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  ink: '#000000',
  selection: '#D01820',
  fieldBorder: '#4B6FB8',
  fieldTint: 'rgba(75, 111, 184, 0.14)',
  changedField: '#E6EBF5',
};
