import type { HttpRequest, HttpResponse } from '../../../src/ports/HttpClient';
import { respondAsFedlex } from '../respondAsFedlex';
import { respondAsFocbs } from './respondAsFocbs';
import { respondAsOpenHolidays } from './respondAsOpenHolidays';
import { respondAsUidRegister } from './respondAsUidRegister';
import { respondAsWikipedia } from './respondAsWikipedia';

/** Answers request with synthetic data in the wire format of the source that it addresses. */
export async function respondAsResearchSource(request: HttpRequest): Promise<HttpResponse> {
  const { host } = new URL(request.url);
  if (host === 'fedlex.data.admin.ch') return respondAsFedlex(request);
  if (host === 'www.uid-wse.admin.ch') return respondAsUidRegister(request);
  if (host === 'www.backend-rates.bazg.admin.ch') return respondAsFocbs(request);
  if (host === 'openholidaysapi.org') return respondAsOpenHolidays(request);
  if (host.endsWith('.wikipedia.org')) return respondAsWikipedia(request);
  throw new Error(`No fake source exists for host=${host}`);
}
