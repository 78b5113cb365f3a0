import {DOCUMENT_TITLES} from '@spritzfolk/rules/documents';

import {buildContactDocument} from './texts/contact.js';
import {buildDeletionDocument} from './texts/deletion.js';
import {buildPolicyDocument} from './texts/policy.js';
import {buildPrivacyDocument} from './texts/privacy.js';
import {buildTermsDocument} from './texts/terms.js';

const DOCUMENT_BUILDERS = {
  policy: buildPolicyDocument,
  terms: buildTermsDocument,
  privacy: buildPrivacyDocument,
  contact: buildContactDocument,
  deletion: buildDeletionDocument,
};

/** The one source of the documents, for both the app and the public pages. */
export function buildDocuments({contactEmail}) {
  return Object.entries(DOCUMENT_BUILDERS).map(([slug, buildDocument]) => ({
    slug,
    title: DOCUMENT_TITLES[slug],
    contactEmail,
    ...buildDocument(contactEmail),
  }));
}
