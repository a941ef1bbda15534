import fastify from 'fastify';

/** Stands where Datadog's intake would, and keeps each event that a browser sends it. */
export async function startIntake() {
  const events = [];
  const intake = fastify({ forceCloseConnections: true });
  intake.post('/', ({ body }, reply) => {
    events.push(...body.split('\n').map((line) => JSON.parse(line)));
    return reply.header('access-control-allow-origin', '*').code(202).send();
  });
  return {
    url: await intake.listen({ host: '127.0.0.1', port: 0 }),
    events,
    close: () => intake.close(),
  };
}
