import { AppError } from '@corklight/core/errors';
import { onRequest, type Request } from 'firebase-functions/v2/https';
import { getClientAddress } from '../platform/caller';
import { RUNTIMES } from '../platform/runtime';
import { requireSetting } from '../platform/settings';
import { renderDeletionPage, renderPrivacyPage, type Operator } from './renderPages';

interface Page {
  status: number;
  contentType: 'html' | 'text';
  body: string;
}

const RESPONSE_HEADERS = {
  'Cache-Control': 'private, no-cache',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'X-Content-Type-Options': 'nosniff',
};

function readOperator(): Operator {
  return { name: requireSetting('OPERATOR_NAME'), email: requireSetting('SUPPORT_EMAIL') };
}

function routeRequest(request: Request): Page {
  switch (request.path) {
    case '/privacy':
      return { status: 200, contentType: 'html', body: renderPrivacyPage(readOperator()) };
    case '/delete-account':
      return { status: 200, contentType: 'html', body: renderDeletionPage(readOperator()) };
    // Shows callers the address that their quotas count, to verify TRUSTED_PROXY_COUNT.
    case '/client-address':
      return { status: 200, contentType: 'text', body: getClientAddress({ rawRequest: request }) };
    default:
      return { status: 404, contentType: 'text', body: 'There’s no page at this address.' };
  }
}

function createPage(request: Request): Page {
  try {
    return routeRequest(request);
  } catch (error) {
    if (error instanceof AppError) {
      return { status: 503, contentType: 'text', body: error.message };
    }
    throw error;
  }
}

/** The web pages that the app stores require. */
export function createPublicPageFunctions() {
  return {
    pages: onRequest({ ...RUNTIMES.standard, invoker: 'public' }, (request, response) => {
      const { status, contentType, body } = createPage(request);
      response.status(status).type(contentType).set(RESPONSE_HEADERS).send(body);
    }),
  };
}
