import {NotFoundError} from '../../core/errors.js';
import {Type} from '../../core/schemas.js';
import {buildDocuments} from './documents.js';

const Document = Type.Object({
  slug: Type.String(),
  contactEmail: Type.String(),
  title: Type.String(),
  summary: Type.String(),
  sections: Type.Array(
    Type.Object({
      heading: Type.String(),
      paragraphs: Type.Optional(Type.Array(Type.String())),
      bullets: Type.Optional(Type.Array(Type.String())),
    }),
  ),
});

export default async function registerDocumentRoutes(app) {
  const documents = buildDocuments(app.settings);

  app.get('/documents/:slug', {
    config: {access: 'public'},
    schema: {
      summary:
        'Returns the policy, terms, privacy, contact or deletion document',
      params: Type.Object({slug: Type.String()}),
      response: {200: Document},
    },
    handler({params}) {
      const document = documents.find(({slug}) => slug === params.slug);
      if (!document) {
        throw new NotFoundError('page');
      }
      return document;
    },
  });
}
