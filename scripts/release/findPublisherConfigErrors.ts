import { z } from 'zod';
import type { PublisherConfig } from '../../src/ports/PublisherConfig';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'an https URL' });

/** Each error text names what is expected. */
const releaseConfigSchema = z.object({
  model: z.object(
    {
      url: httpsUrlSchema,
      byteCount: z.int('a positive integer').positive('a positive integer'),
      sha256: z.stringFormat('sha256', /^[0-9a-f]{64}$/, '64 lower-case hex digits'),
    },
    'an object with url, byteCount and sha256',
  ),
  backendUrl: httpsUrlSchema,
  contactEmail: z.email('an email address'),
  termsUrl: httpsUrlSchema,
  privacyUrl: httpsUrlSchema,
}) satisfies z.ZodType<PublisherConfig>;

/** Returns one message for each value of config that a release cannot ship with. */
export function findPublisherConfigErrors(config: unknown): string[] {
  const issues = releaseConfigSchema.safeParse(config, { reportInput: true }).error?.issues ?? [];
  return issues.map(({ path, input, message }) => {
    const actual = input === null || input === undefined ? 'missing' : JSON.stringify(input);
    return `${path.join('.')} is ${actual}; expected ${message}`;
  });
}
