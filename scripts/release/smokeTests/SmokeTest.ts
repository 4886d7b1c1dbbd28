export interface SmokeTest {
  name: string;
  getActual(): Promise<unknown>;
  expected: unknown;
}
