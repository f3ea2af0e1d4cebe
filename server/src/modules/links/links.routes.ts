import { secureHeaders } from 'hono/secure-headers';
import { createRouter } from '../../http/router.ts';
import { renderLinkPage } from './linkPage.ts';

/** The pages that a browser shows when the app does not open a link. They read no records. */
export const linkRoutes = createRouter();

linkRoutes.use(
  '/links/*',
  secureHeaders({
    contentSecurityPolicy: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
    // HSTS binds the whole host, so it is left to the proxy that terminates TLS.
    strictTransportSecurity: false,
  }),
);

linkRoutes.get('/links/invite/:code{[0-9A-Za-z-]{10,11}}', c => {
  const code = c.req.param('code');
  return c.html(
    renderLinkPage(c.var.app.config, {
      title: 'You’re invited',
      message:
        'New to Firmhand? Install the app on your phone, sign up with the address that was invited, and enter this code.',
      linkPath: `invite/${code}`,
      code,
    }),
  );
});

linkRoutes.get('/links/document/:id{[0-9A-Fa-f-]{36}}', c =>
  c.html(
    renderLinkPage(c.var.app.config, {
      title: 'A document was shared with you',
      message: 'It opens in the Firmhand app on your phone, for members of its company only.',
      linkPath: `document/${c.req.param('id')}`,
    }),
  ),
);
