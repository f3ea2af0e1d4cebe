// These files tell iOS and Android that the app may use this domain's passkeys and open its links.
import { z } from '@hono/zod-openapi';
import type { Config } from '../../config.ts';
import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';

function buildAppleAssociation({ APPLE_TEAM_ID, APP_ID }: Config) {
  const appIds = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [];
  return {
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/links/*' }] }] },
    webcredentials: { apps: appIds },
  };
}

function buildAssetLinks({ APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS }: Config) {
  const fingerprints = ANDROID_CERTIFICATE_FINGERPRINTS.map(text => text.toUpperCase());
  const statement = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: fingerprints,
    },
  };
  return fingerprints.length > 0 ? [statement] : [];
}

export const wellKnownRoutes = createRouter();

wellKnownRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAssociation',
    access: 'public',
    responses: { 200: defineJsonResponse(z.object({}), "Apple's associated domains file") },
  }),
  c => c.json(buildAppleAssociation(c.var.app.config), 200),
);

wellKnownRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAssetLinks',
    access: 'public',
    responses: { 200: defineJsonResponse(z.array(z.object({})), 'Digital Asset Links statements') },
  }),
  c => c.json(buildAssetLinks(c.var.app.config), 200),
);
