import { containsCell, MAX_COLUMN_INDEX, MAX_ROW_INDEX } from '../spreadsheet/cellRange';
import type { CellAddress } from './EvaluationContext';
import type { Area, Matrix } from './values';

/** values and sum are shared by all formulas that read the area, until one of its cells changes. */
export interface AreaEntry<Dependant> {
  area: Area;
  dependants: Set<Dependant>;
  values?: Matrix;
  sum?: number;
}

export function getCellKey(sheetIndex: number, rowIndex: number, columnIndex: number): number {
  return (sheetIndex * (MAX_COLUMN_INDEX + 1) + columnIndex) * (MAX_ROW_INDEX + 1) + rowIndex;
}

function getAreaKey({ sheetIndex, top, left, bottom, right }: Area): string {
  return `${sheetIndex},${top},${left},${bottom},${right}`;
}

/** Records which formulas read which cells and areas. */
export class DependencyGraph<Dependant> {
  private readonly dependantsByCell = new Map<number, Set<Dependant>>();
  private readonly areaEntries = new Map<string, AreaEntry<Dependant>>();

  addCellDependency(cellKey: number, dependant: Dependant): void {
    const dependants = this.dependantsByCell.get(cellKey);
    if (dependants) dependants.add(dependant);
    else this.dependantsByCell.set(cellKey, new Set<Dependant>().add(dependant));
  }

  findAreaSum(area: Area): number | undefined {
    return this.areaEntries.get(getAreaKey(area))?.sum;
  }

  getAreaEntry(area: Area): AreaEntry<Dependant> {
    const key = getAreaKey(area);
    const entry = this.areaEntries.get(key) ?? { area, dependants: new Set() };
    this.areaEntries.set(key, entry);
    return entry;
  }

  /** Removes and returns the direct dependants of a cell. Their next evaluation adds them again. */
  takeDependants({ sheetIndex, rowIndex, columnIndex }: CellAddress): Dependant[] {
    const cellKey = getCellKey(sheetIndex, rowIndex, columnIndex);
    const dependants = [...(this.dependantsByCell.get(cellKey) ?? [])];
    this.dependantsByCell.delete(cellKey);
    this.areaEntries.forEach((entry, key) => {
      if (entry.area.sheetIndex !== sheetIndex || !containsCell(entry.area, rowIndex, columnIndex))
        return;
      entry.dependants.forEach(dependant => dependants.push(dependant));
      this.areaEntries.delete(key);
    });
    return dependants;
  }
}
