import closeWithGrace from 'close-with-grace';

// Long enough for an analysis or a plan that has just begun.
const GRACE_MS = 30_000;

/** Listens until the process is told to stop, then lets the requests under way finish. */
export async function serve(app, settings) {
  // A connection that was busy when closing began would otherwise be kept alive afterwards.
  app.addHook('onSend', async (request, reply) => {
    if (closeWithGrace.closing) reply.header('connection', 'close');
  });
  closeWithGrace({ delay: GRACE_MS, logger: app.log }, async ({ signal, err }) => {
    app.log[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error) => {
    console.error(`${error.message}. Check HOST and PORT.`);
    process.exit(1);
  });
}
