import type { HttpRequest, HttpResponse } from '../../../src/ports/HttpClient';
import { createJsonResponse } from './createJsonResponse';

const DISAMBIGUATION_SUFFIX = ' (disambiguation)';

/** Every search finds a disambiguation page, then a synthetic article with the term as its title. */
export function respondAsWikipedia({ url }: HttpRequest): HttpResponse {
  const { origin, pathname, searchParams } = new URL(url);
  const term = searchParams.get('srsearch');
  if (term !== null) {
    return createJsonResponse({
      query: { search: [{ title: term + DISAMBIGUATION_SUFFIX }, { title: term }] },
    });
  }
  const pageName = pathname.split('/').at(-1) ?? '';
  const title = decodeURIComponent(pageName).replace(/_/g, ' ');
  return createJsonResponse({
    type: title.endsWith(DISAMBIGUATION_SUFFIX) ? 'disambiguation' : 'standard',
    title,
    extract: `${title} is the subject of this synthetic article.`,
    content_urls: { desktop: { page: `${origin}/wiki/${pageName}` } },
  });
}
