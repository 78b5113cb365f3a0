import {buildDocuments} from './documents.js';

export default async function registerDocumentPages(app) {
  const documents = buildDocuments(app.settings);

  for (const document of documents) {
    app.get(`/${document.slug}`, {
      config: {access: 'public'},
      schema: {summary: `Serves the public page “${document.title}”`},
      handler: (request, reply) =>
        reply.view('document', {
          ...document,
          otherDocuments: documents.filter(other => other !== document),
        }),
    });
  }
}
