import type { HttpRequest, HttpResponse } from '../../../src/ports/HttpClient';
import { createJsonResponse } from './createJsonResponse';

/** Returns the same synthetic days for every canton and year. */
export function respondAsOpenHolidays({ url }: HttpRequest): HttpResponse {
  const { searchParams } = new URL(url);
  const year = searchParams.get('validFrom')?.slice(0, 4);
  const cantonCode = searchParams.get('subdivisionCode') ?? 'CH-ZH';
  const holidays = [
    { day: '01-01', text: 'Neujahrstag', type: 'Public' },
    { day: '01-02', text: 'Berchtoldstag', type: 'Optional', code: cantonCode },
    { day: '04-19', text: 'Bezirksfest', type: 'Public', code: `${cantonCode}-XX` },
    { day: '08-01', text: 'Bundesfeiertag', type: 'Public' },
  ];
  return createJsonResponse(
    holidays.map(({ day, text, type, code }) => ({
      startDate: `${year}-${day}`,
      type,
      name: [{ language: 'DE', text }],
      temporalScope: 'FullDay',
      nationwide: code === undefined,
      subdivisions: code && [{ code }],
    })),
  );
}
