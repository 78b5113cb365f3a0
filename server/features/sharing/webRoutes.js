import {buildAppLink, buildLinkPath, LINK_PATHS} from '@spritzfolk/rules/links';

import {NotFoundError} from '../../core/errors.js';
import {Id, Type} from '../../core/schemas.js';
import {ANONYMOUS_VIEWER} from '../accounts/sessions.js';
import {FragranceId} from '../library/schemas.js';
import {
  buildFragrancePreview,
  buildMemberPreview,
  buildPostPreview,
} from './previews.js';

function registerSharePage(app, linkType, paramSchemas, buildPreview) {
  app.get(`/${LINK_PATHS[linkType]}`, {
    config: {access: 'public'},
    schema: {
      summary: `Serves the public page of a shared ${linkType}`,
      params: Type.Object(paramSchemas),
    },
    async handler(request, reply) {
      const catalog = await app.catalogCache.getCatalog();
      const scope = {...request.scope, viewer: ANONYMOUS_VIEWER, catalog};
      const [linkValue] = Object.values(request.params);
      reply.header('cache-control', 'no-cache');
      return reply.view('share', {
        ...(await buildPreview(scope, request.params)),
        pageUrl: `${app.settings.publicUrl}/${buildLinkPath(linkType, linkValue)}`,
        appLink: buildAppLink(linkType, linkValue),
      });
    },
    async errorHandler(error, request, reply) {
      if (!error.validation && !(error instanceof NotFoundError)) {
        throw error;
      }
      return reply
        .code(404)
        .view('unavailable', {title: `This ${linkType} isn’t available.`});
    },
  });
}

export default async function registerSharePages(app) {
  registerSharePage(app, 'post', {postId: Id}, buildPostPreview);
  registerSharePage(app, 'member', {handle: Type.String()}, buildMemberPreview);
  registerSharePage(
    app,
    'fragrance',
    {fragranceId: FragranceId},
    buildFragrancePreview,
  );
}
