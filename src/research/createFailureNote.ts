import type { ResearchNote, ResearchSourceId } from '../domain/research/researchNote';
import type { ResearchFailureCode } from './ResearchResult';

export function createFailureNote(
  source: ResearchSourceId,
  code: ResearchFailureCode,
): ResearchNote {
  switch (code) {
    case 'research-off':
    case 'offline':
      return { code: 'needs-online-research', source, reason: code };
    case 'personal-data':
      return { code };
    case 'rate-limited':
      return { code, source };
    case 'not-found':
      return { code: 'no-result', source };
    case 'host-not-allowed':
    case 'failed':
      return { code: 'source-failed', source };
  }
}
